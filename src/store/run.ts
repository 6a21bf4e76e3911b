import type { Run } from '../lib/schema/run';
import { createSerialQueue } from '../lib/serialQueue';
import { advance, catchUp, followClock, markNoticeShown } from '../lib/timer/advance';
import { applyCommand, startRun, type Command, type RunPlan } from '../lib/timer/commands';
import { commandAgitates, latestCue, opensWithAgitation } from '../lib/timer/cues';
import { nextChangeAt } from '../lib/timer/describe';
import { isActive } from '../lib/timer/position';
import { createRunSaver } from './runSaver';
import type { SliceContext } from './types';

/** A tick later than this means that the app was frozen. An older cue would mislead, not help. */
const STALL_MS = 5000;

export interface RunSlice {
  readonly run: Run | null;
  /** The moment that `run` and the screen describe. Moves on each second of the countdown. */
  readonly now: number;
  readonly timerOpen: boolean;
  setTimerOpen(open: boolean): void;
  restoreRun(run: Run | null): void;
  /** Brings the run up to the present, and resolves once storage and the alerts match it. */
  wake(): Promise<void>;
  /** Starts a run in place of any other. */
  beginRun(plan: RunPlan): Promise<void>;
  /**
   * The one way to change the run. It applies at once and resolves when storage and the alerts
   * match. Given a `runId`, it does nothing to any other run.
   */
  command(command: Command, runId?: string): Promise<void>;
  /** Forgets the run and leaves the timer. */
  closeRun(): Promise<void>;
}

export function createRunSlice(context: SliceContext): RunSlice {
  const { set, get, services } = context;
  const { clock, presence, cues } = services;
  const saver = createRunSaver(context);
  const awakeInTurn = createSerialQueue();
  let cancelWake: (() => void) | undefined;
  /** Whether the app was in front at `now`, and so whether the time since then was watched. */
  let wasInFront = false;

  const isAudible = (inFront: boolean): boolean => inFront || cues.playsOutOfSight;

  /** Takes hold of what a run needs from the device, or lets go. Each return must do it again. */
  function holdDevice(): void {
    if (!presence.isInFront()) return;
    const active = isActive(get().run);
    if (active) get().prepareSound();
    // Refused in a browser's battery saver, for one. The run keeps its time all the same.
    awakeInTurn(() => services.keepAwake(active)).catch(() => undefined);
  }

  /** Neither waits for the other: a full disk must not stop the alerts, nor they a save. */
  async function persist(): Promise<void> {
    await Promise.all([saver.sync(), get().syncAlerts()]);
  }

  /** Shows the run, wakes for its next change, and saves it if it is not the one already shown. */
  function show(run: Run | null, now: number): Promise<void> {
    const before = get().run;
    // The film may be in the wrong bath, which matters more than whatever else is on screen.
    const missedMore = !!run?.missed && run.missed.lastIndex !== before?.missed?.lastIndex;
    set({ run, now, ...(missedMore && { timerOpen: true }) });
    wasInFront = presence.isInFront();
    cancelWake?.();
    const wakeAt = run && nextChangeAt(run, now);
    cancelWake = wakeAt === null ? undefined : clock.after(wakeAt - clock.now(), tick);
    if (isActive(run) !== isActive(before)) holdDevice();
    return run === before ? Promise.resolve() : persist();
  }

  /** Brings the run up to `now`, sounding the cue that has fallen due. */
  function settle(now: number): Run | null {
    const { run: before, now: seenAt } = get();
    if (!before) return null;
    const run = followClock(before, seenAt, now);
    if (wasInFront) get().markAlertsSpent();
    if (isAudible(wasInFront)) {
      const cue = latestCue(run, Math.max(seenAt, now - STALL_MS), now);
      if (cue) get().playCue(cue);
    }
    const watched = wasInFront && now - seenAt <= STALL_MS;
    const settled = watched ? advance(run, now) : catchUp(run, now);
    return presence.isInFront() ? markNoticeShown(settled) : settled;
  }

  function tick(): void {
    const now = clock.now();
    void show(settle(now), now);
  }

  function wake(): Promise<void> {
    tick();
    return persist();
  }

  return {
    wake,
    run: null,
    now: 0,
    timerOpen: false,
    setTimerOpen: (timerOpen) => set({ timerOpen }),

    restoreRun(stored) {
      const now = clock.now();
      saver.restored(stored);
      set({ run: stored, now, timerOpen: stored !== null });
      const onPresence = (): void => {
        // This also tries a failed save again: leaving the app may be the last chance.
        void wake();
        holdDevice();
      };
      onPresence();
      presence.onChange(onPresence);
    },

    async beginRun(plan) {
      const now = clock.now();
      const run = startRun(plan, services.newId(), now);
      get().dismissProblem();
      if (opensWithAgitation(run, now)) get().playCue('agitate');
      const saved = show(run, now);
      set({ timerOpen: true });
      await saved;
      if (plan.tankMl !== get().settings.tankMl)
        await get().changeSettings({ tankMl: plan.tankMl });
    },

    async command(command, runId) {
      if (!get().ready) await get().launch();
      const now = clock.now();
      const before = settle(now);
      if (!before || (runId !== undefined && runId !== before.id)) return show(before, now);
      const run = applyCommand(before, command, now);
      if (run !== before) get().dismissProblem();
      if (run.position !== before.position) get().markAlertsSpent();
      if (isAudible(presence.isInFront()) && commandAgitates(before, command, run, now)) {
        get().playCue('agitate');
      }
      return show(run, now);
    },

    closeRun() {
      set({ timerOpen: false });
      return show(null, clock.now());
    },
  };
}
