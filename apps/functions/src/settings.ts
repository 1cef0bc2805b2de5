import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const settingsSchema = z
  .object({
    LIVE_FEED_URL: httpUrlSchema,
    LIVE_FEED_KEY: z.string(),
    LIVE_FEED_REQUESTS_PER_MINUTE: z.coerce.number().int().positive(),
    PAYMENT_GATEWAY_URL: httpUrlSchema,
    PAYMENT_GATEWAY_KEY: z.string(),
    PAYMENT_WEBHOOK_SECRET: z.string(),
    CARD_HASH_KEY: z.string(),
  })
  .partial();

/** A blank value counts as unset, because Secret Manager cannot store an empty secret. */
export function parseSettings(environment: NodeJS.ProcessEnv): z.infer<typeof settingsSchema> {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new Error(`invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
