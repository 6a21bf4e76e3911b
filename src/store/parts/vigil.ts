import { GRACE_MS } from '../../lib/alerts/changes';
import { ALERT_DELAY_MS, BED_REPORT_MS, isLive, staysAwake } from '../../lib/alerts/live';
import type { Need } from '../../services/awake/types';
import type { SliceContext } from '../types';

/** The two clocks tick apart by less than this unless one of them was set. */
const CLOCK_CHANGE_MS = 1000;
/** After the last cue, long enough for its sound to end and for its alert to be seen to ring. */
export const TAIL_MS = ALERT_DELAY_MS + GRACE_MS + 1000;
/** The bed and the service have this long to start. */
const START_MS = 3000;

type Reason = 'run' | 'test';

/** Keeps the app awake while there are cues to play, and knows whether it has been. */
export interface Vigil {
  isLive(): boolean;
  /**
   * How far the clock has been set since this was last asked. Only time that the app was awake for
   * counts: across a sleep, the other clock may have stood still.
   */
  takeClockChange(): number;
  /** Calls back when a timeout set earlier can no longer be trusted: the clock was set, or the app slept. */
  onBreak(listener: () => void): void;
  /** `service` lasts as long as the reason does, and `bed` as long as it has a cue ahead. */
  hold(reason: Reason, need: Need): void;
}

export function createVigil({ set, get, services, i18n, log }: SliceContext): Vigil {
  const { clock, presence, wakefulness } = services;
  const needs: Partial<Record<Reason, Need>> = {};
  let held = { service: false, bed: false };
  let last = { now: 0, uptime: 0, inFront: false, live: false };
  let [clockChangeMs, heldSince] = [0, 0];
  let onBreak: (() => void) | undefined;

  function noteState(event: string): void {
    if (!wakefulness.possible || !held.service) return;
    log.note(event);
    void log.save();
  }

  /** Says whether the app is Live, and keeps account of the time since it last looked. */
  function look(): boolean {
    const [now, uptime, inFront] = [clock.now(), clock.uptime(), presence.isInFront()];
    const awake = wakefulness.status();
    const live = isLive(inFront, awake);
    const unbroken = last.live && (last.inFront || uptime - last.uptime <= BED_REPORT_MS);
    const drift = Math.round(now - last.now - (uptime - last.uptime));
    if (unbroken && Math.abs(drift) >= CLOCK_CHANGE_MS) clockChangeMs += drift;

    if (last.live && !(unbroken && live)) {
      const since = new Date(unbroken ? now : last.now).toISOString();
      noteState(`Fallback since ${since}, service ${awake.serviceUp ? 'up' : 'down'}`);
    }
    if (live && (!unbroken || inFront !== last.inFront)) {
      noteState(`Live, ${inFront ? 'in front' : 'out of sight'}`);
    }
    last = { now, uptime, inFront, live };

    const proven = wakefulness.possible && staysAwake(awake);
    const known = proven || (held.bed && inFront && uptime - heldSince >= START_MS);
    if (known && proven !== get().staysAwake) set({ staysAwake: proven });
    return live;
  }

  function apply(): void {
    heldSince = clock.uptime();
    wakefulness.hold(held, i18n.t('alerts.awake'));
  }

  wakefulness.listen({
    onError: log.failure('staying awake'),
    onReport() {
      const { live, uptime } = last;
      const resumed = look() && !(live && last.uptime - uptime <= BED_REPORT_MS);
      if (resumed || clockChangeMs !== 0) onBreak?.();
    },
  });
  presence.onChange(() => {
    // What could not be started out of sight is tried again in front.
    if (held.service) apply();
    look();
  });

  return {
    isLive: look,
    onBreak: (listener) => void (onBreak = listener),
    takeClockChange() {
      look();
      const ms = clockChangeMs;
      clockChangeMs = 0;
      return ms;
    },
    hold(reason, need) {
      needs[reason] = need;
      const all = Object.values(needs);
      const next = { service: all.some(({ service }) => service), bed: all.some(({ bed }) => bed) };
      if (next.service === held.service && next.bed === held.bed) return;
      held = next;
      apply();
    },
  };
}
