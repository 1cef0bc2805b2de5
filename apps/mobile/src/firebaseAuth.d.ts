import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package publishes the browser's types; its React Native build also exports this function.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
