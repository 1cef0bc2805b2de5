import { z } from 'zod';

const buildSettingsSchema = z.object({
  EXPO_PUBLIC_FUNCTIONS_URL: z.url().transform((url) => url.replace(/\/$/, '')),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email(),
});

/** Throws an error that names each missing or invalid setting. */
export function getBuildSettings() {
  // Expo inlines a variable only where it is written out as `process.env.NAME`.
  return buildSettingsSchema.parse({
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  });
}
