import type { CueKind } from '../../lib/timer/cueKinds';

export interface CuePlayer {
  /** Loads the sounds ahead of the first cue. Rejects if they cannot be played now. */
  prepare(): Promise<void>;
  /** Resolves once the sound is really under way. If it rejects, it will not be heard later. */
  sound(kind: CueKind): Promise<void>;
  vibrate(kind: CueKind): Promise<void>;
}
