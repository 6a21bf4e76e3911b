import type { CueKind } from '../lib/timer/cues';
import type { SliceContext } from './types';

export interface CuesSlice {
  /** Whether the last attempt at sound failed. */
  readonly soundOff: boolean;
  prepareSound(): void;
  playCue(kind: CueKind): void;
}

export function createCuesSlice({ set, services: { cues } }: SliceContext): CuesSlice {
  function watch(attempt: Promise<void>): void {
    attempt.then(
      () => set({ soundOff: false }),
      () => set({ soundOff: true }),
    );
  }

  return {
    soundOff: false,
    prepareSound: () => watch(cues.prepare()),
    playCue(kind) {
      watch(cues.sound(kind));
      // Tablets and computers have no motor; the sound and the banner are enough there.
      cues.vibrate(kind).catch(() => undefined);
    },
  };
}
