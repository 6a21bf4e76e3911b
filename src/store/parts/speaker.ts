import type { CueKind } from '../../lib/timer/cueKinds';
import type { SliceContext } from '../types';

export interface Speaker {
  prepare(): void;
  play(kind: CueKind): void;
}

export function createSpeaker({ set, subscribe, services, log }: SliceContext): Speaker {
  const { cues } = services;

  function watch(attempt: Promise<void>): void {
    attempt.then(
      () => set({ soundOff: false }),
      (error: unknown) => {
        log.failure('sound')(error);
        set({ soundOff: true });
      },
    );
  }

  // In a browser, the tap that changed the run has also allowed sound.
  subscribe(({ run, soundOff }, before) => {
    if (soundOff && run !== before.run) watch(cues.prepare());
  });

  return {
    prepare: () => watch(cues.prepare()),
    play(kind) {
      watch(cues.sound(kind));
      cues.vibrate(kind).catch(log.failure('vibration'));
    },
  };
}
