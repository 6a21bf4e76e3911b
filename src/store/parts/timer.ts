import { LATEST_WITHOUT_ALERT_MS } from '../../lib/alerts/live';
import type { Run } from '../../lib/schema/run';
import { catchUp, followClock } from '../../lib/timer/advance';
import { applyCommand, startRun, type Command, type RunPlan } from '../../lib/timer/commands';
import { cueOfCommand, cuesDue, nextCue, opensWithAgitation } from '../../lib/timer/cues';
import { nextChangeAt } from '../../lib/timer/describe';
import { isActive } from '../../lib/timer/position';
import type { SliceContext } from '../types';
import type { AlertSync } from './alertSync';
import type { RunSaver } from './runSaver';
import type { Speaker } from './speaker';
import { TAIL_MS, type Vigil } from './vigil';

/** Moves the run along. Each promise resolves once storage and the alerts match it. */
export interface Timer {
  /** `lost` says that there may be a run of which storage has no readable trace. */
  restore(run: Run | null, lost: boolean): void;
  /** Brings the run up to the present. */
  tick(): void;
  /** The same, and checks storage and the alerts even if the run has not changed. */
  wake(): Promise<void>;
  begin(plan: RunPlan): Promise<void>;
  /** The one way to change the run. Given a `runId`, it does nothing to any other run. */
  command(command: Command, runId?: string): Promise<void>;
  close(): Promise<void>;
}

interface Parts {
  readonly saver: RunSaver;
  readonly alerts: AlertSync;
  readonly speaker: Speaker;
  readonly vigil: Vigil;
}

export function createTimer(context: SliceContext, parts: Parts): Timer {
  const { set, get, services, log } = context;
  const { saver, alerts, speaker, vigil } = parts;
  const { clock, presence } = services;
  let cancelWake: (() => void) | undefined;
  /** Whether the app was in front at the last tick, and so whether the time since was watched. */
  let wasInFront = false;
  /** Until when the latest cue needs the app awake, by the clock that cannot be set. */
  let tailUntil = 0;

  /** Each return to the app must do this again. */
  function holdScreen(): void {
    if (!presence.isInFront()) return;
    const active = isActive(get().run);
    if (active) speaker.prepare();
    services.keepAwake('run', active).catch(log.failure('keeping the screen on'));
  }

  /** Neither waits for the other: a full disk must not stop the alerts, nor they a save. */
  async function persist(): Promise<void> {
    await Promise.all([saver.sync(), alerts.sync(), log.save()]);
  }

  /** Out of sight nothing counts seconds, and only a cue needs a wake. */
  function waitForNext(run: Run | null, now: number): void {
    const cueAt = nextCue(run, now)?.at;
    const tailMs = tailUntil - clock.uptime();
    vigil.hold('run', {
      service: isActive(run) || tailMs > 0,
      bed: cueAt !== undefined || tailMs > 0,
    });
    const wakeAt = (wasInFront && run ? nextChangeAt(run, now) : cueAt) ?? Infinity;
    const waitMs = Math.min(wakeAt - clock.now(), tailMs > 0 && !cueAt ? tailMs : Infinity);
    cancelWake?.();
    cancelWake = waitMs < Infinity ? clock.after(waitMs, tick) : undefined;
  }

  /** Shows the run, and saves it if it is not the one already shown. */
  function show(run: Run | null, now: number): Promise<void> {
    const before = get().run;
    // The film may be in the wrong bath, which matters more than whatever else is on screen.
    const missedMore = !!run?.missed && run.missed.lastIndex !== before?.missed?.lastIndex;
    const movedOn =
      run?.id !== before?.id || run?.position.stepIndex !== before?.position.stepIndex;
    set({
      run,
      now,
      ...(missedMore && { timerOpen: true }),
      ...(movedOn && { clockChanged: false }),
    });
    wasInFront = presence.isInFront();
    waitForNext(run, now);
    if (isActive(run) !== isActive(before)) holdScreen();
    return run === before ? Promise.resolve() : persist();
  }

  /** Brings the run up to `now`, sounding the cue that has fallen due. */
  function settle(now: number): Run | null {
    const changeMs = vigil.takeClockChange();
    const { run: before, now: lastNow } = get();
    if (!before) return null;
    // However the clock came to read earlier than it did, the step gains nothing by it.
    const seenAt = Math.min(now, lastNow + changeMs);
    if (changeMs !== 0) {
      log.note(`the clock was set by ${changeMs} ms`);
      alerts.outdate();
      set({ clockChanged: isActive(before) });
    }
    const run = followClock(before, seenAt - lastNow);
    const due = cuesDue(run, seenAt, now);
    if (due.length > 0) tailUntil = clock.uptime() + TAIL_MS;
    speaker.announce(due);
    return catchUp(run, now, wasInFront && now - seenAt <= LATEST_WITHOUT_ALERT_MS);
  }

  function tick(): void {
    const now = clock.now();
    void show(settle(now), now);
  }

  function wake(): Promise<void> {
    tick();
    return persist();
  }

  /** This also tries a failed save again: leaving the app may be the last chance. */
  function onPresence(): void {
    void wake();
    holdScreen();
  }
  presence.onChange(() => get().ready && onPresence());
  vigil.onBreak(tick);

  return {
    tick,
    wake,
    restore(run, lost) {
      vigil.takeClockChange();
      set({ run, now: clock.now(), runUnknown: lost, timerOpen: run !== null });
      if (run) set({ strandedInSafelight: false });
      onPresence();
    },
    begin(plan) {
      vigil.takeClockChange();
      const now = clock.now();
      const run = startRun(plan, services.newId(), now);
      get().dismissProblem();
      alerts.outdate();
      log.note(`a run of ${run.stepsSnapshot.length} steps began, Live, in front`);
      if (opensWithAgitation(run, now)) void speaker.play('agitate');
      const saved = show(run, now);
      set({ timerOpen: true, runUnknown: false });
      return saved;
    },
    command(command, runId) {
      const now = clock.now();
      const before = settle(now);
      if (!before || (runId !== undefined && runId !== before.id)) return show(before, now);
      const run = applyCommand(before, command, now);
      if (run !== before) get().dismissProblem();
      if (run.position !== before.position) {
        log.note(`command ${command}`);
        alerts.outdate();
      }
      const cue = cueOfCommand(before, command, run, now);
      if (cue) {
        tailUntil = clock.uptime() + TAIL_MS;
        void speaker.play(cue);
      }
      if (run.position.state === 'abandoned') tailUntil = 0;
      return show(run, now);
    },
    close() {
      tailUntil = 0;
      set({ timerOpen: false });
      return show(null, clock.now());
    },
  };
}
