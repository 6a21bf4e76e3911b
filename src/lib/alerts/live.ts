import { hasAlert } from '../timer/cueKinds';
import { isStepEnd, type Cue } from '../timer/cues';

/** An alert rings this long after its cue, which leaves the app time to play it and cancel. */
export const ALERT_DELAY_MS = 3000;
/** Any later, and the app's sound could run into the alert's. */
const LATEST_MS = 1500;
/** With no alert behind it, a late cue is better than none, up to where it would mislead. */
export const LATEST_WITHOUT_ALERT_MS = 5000;
/** A bed that has not reported for this long has stopped. */
export const BED_REPORT_MS = 1000;

/** What keeps the app running out of sight. The bed is a loop of near silence. */
export interface Awake {
  /** How long ago the bed reported playing; Infinity if it has stopped. */
  readonly bedAgeMs: number;
  /** Whether Android's foreground service is up. True where none is needed. */
  readonly serviceUp: boolean;
}

export function staysAwake({ bedAgeMs, serviceUp }: Awake): boolean {
  return serviceUp && bedAgeMs <= BED_REPORT_MS;
}

/** Live, the app plays its own cues. Otherwise it is in Fallback, and their alerts ring. */
export function isLive(inFront: boolean, awake: Awake): boolean {
  return inFront || staysAwake(awake);
}

interface Circumstances {
  readonly now: number;
  readonly live: boolean;
  /** Whether alerts can be counted on to ring. */
  readonly alertsOn: boolean;
}

/** Who sounds a cue that has fallen due. */
export function whoSounds(
  { kind, at }: Pick<Cue, 'kind' | 'at'>,
  { now, live, alertsOn }: Circumstances,
): 'app' | 'alert' | 'nobody' {
  const backed = alertsOn && hasAlert(kind);
  if (live && now - at <= (backed ? LATEST_MS : LATEST_WITHOUT_ALERT_MS)) return 'app';
  return backed ? 'alert' : 'nobody';
}

/**
 * Whether a cue that the app has played needs its alert no more. Out of sight a step's end keeps
 * it: the media volume may be at zero, or the earbuds on the table.
 */
export function spendsAlert(cue: Cue, inFront: boolean): boolean {
  return inFront || !isStepEnd(cue);
}
