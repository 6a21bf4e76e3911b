import type { CueKind } from '../../lib/timer/cueKinds';

export interface CuePlayer {
  /** True where no system alert takes over when the app is out of sight. */
  readonly playsOutOfSight: boolean;
  /** Loads the sounds ahead of the first cue. Rejects if they cannot be played now. */
  prepare(): Promise<void>;
  sound(kind: CueKind): Promise<void>;
  vibrate(kind: CueKind): Promise<void>;
}
