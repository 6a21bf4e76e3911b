import agitate from '../../../assets/sounds/agitate.wav';
import bed from '../../../assets/sounds/bed.wav';
import change from '../../../assets/sounds/change.wav';
import drain from '../../../assets/sounds/drain.wav';
import paused from '../../../assets/sounds/paused.wav';
import rest from '../../../assets/sounds/rest.wav';
import type { CueKind } from '../../lib/timer/cueKinds';

export const sounds: Readonly<Record<CueKind, number>> = { agitate, rest, drain, change, paused };

/** Near silence, which keeps the app running out of sight. */
export const bedSound: number = bed;
