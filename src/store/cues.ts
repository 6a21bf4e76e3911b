import type { CueKind } from '../lib/timer/cueKinds';
import type { Speaker } from './parts/speaker';

export interface CuesSlice {
  /** Whether the last attempt at sound failed. */
  readonly soundOff: boolean;
  prepareSound(): void;
  /** Plays a cue for the user to learn. */
  playCue(kind: CueKind): void;
}

export function createCuesSlice(speaker: Speaker): CuesSlice {
  return {
    soundOff: false,
    prepareSound: speaker.prepare,
    playCue: speaker.play,
  };
}
