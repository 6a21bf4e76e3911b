import type { CueKind } from '../lib/timer/cues';
import type { SliceContext } from './types';

export interface CuesSlice {
  /** Whether the last attempt at sound failed. */
  readonly soundOff: boolean;
  prepareSound(): void;
  playCue(kind: CueKind): void;
}

export function createCuesSlice({ set, subscribe, services }: SliceContext): CuesSlice {
  const { cues } = services;

  function watch(attempt: Promise<void>): void {
    attempt.then(
      () => set({ soundOff: false }),
      () => set({ soundOff: true }),
    );
  }

  // In a browser, the tap that changed the run has also allowed sound.
  subscribe(({ run, soundOff }, before) => {
    if (soundOff && run !== before.run) watch(cues.prepare());
  });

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
