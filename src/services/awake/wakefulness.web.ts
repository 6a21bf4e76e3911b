import type { Wakefulness } from './types';

/** A hidden tab goes on running, if more slowly, and plays its cues with no help. */
export function createWakefulness(): Wakefulness {
  return {
    possible: false,
    listen: () => undefined,
    hold: () => undefined,
    status: () => ({ bedAgeMs: 0, serviceUp: true }),
  };
}
