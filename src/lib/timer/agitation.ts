import type { Agitation, Step } from '../schema/recipe';

/** A step's last seconds are for draining, so no repeat starts in them. */
export const DRAIN_SEC = 10;

/** Seconds from the step's start; `end` is exclusive. */
export interface Period {
  readonly start: number;
  readonly end: number;
}

/**
 * The agitation period under way at `elapsedSec`, or else the next one. Periods that touch or
 * overlap are one period. Worked out without listing them, as a step may hold thousands.
 */
export function agitationFrom(
  agitation: Agitation | null,
  lengthSec: number,
  elapsedSec: number,
): Period | null {
  if (!agitation) return null;
  const { initialSec, everySec, forSec } = agitation;
  const repeats =
    everySec > 0 && forSec > 0 ? Math.max(0, Math.ceil((lengthSec - DRAIN_SEC) / everySec) - 1) : 0;
  const continuous = forSec >= everySec;
  const endOfRepeat = (nth: number): number => (continuous ? repeats : nth) * everySec + forSec;
  const ifAhead = (start: number, end: number): Period | null =>
    Math.min(end, lengthSec) > elapsedSec ? { start, end: Math.min(end, lengthSec) } : null;

  const joined = repeats > 0 ? Math.min(repeats, Math.floor(initialSec / everySec)) : 0;
  const openingEnd = joined > 0 ? Math.max(initialSec, endOfRepeat(joined)) : initialSec;
  const opening = ifAhead(0, openingEnd);
  if (opening || repeats === 0) return opening;

  const nth = continuous ? 1 : Math.max(1, Math.floor((elapsedSec - forSec) / everySec) + 1);
  const next = Math.max(nth, joined + 1);
  return next <= repeats ? ifAhead(next * everySec, endOfRepeat(next)) : null;
}

/** Whether the step is agitated from its first second to its last. */
export function isAgitatedThroughout({ agitation, durationSec }: Step): boolean {
  const first = agitationFrom(agitation, durationSec, 0);
  return first?.start === 0 && first.end === durationSec;
}
