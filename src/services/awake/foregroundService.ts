import type { ForegroundService } from './types';

/** An iPhone needs none, provided that the build has the background audio mode. */
export function createForegroundService(): ForegroundService | null {
  if (process.env.EXPO_PUBLIC_IOS_BACKGROUND_AUDIO === 'off') return null;
  return { start: () => Promise.resolve(), stop: () => Promise.resolve(), isUp: () => true };
}
