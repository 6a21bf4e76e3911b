import type { Run } from '../../lib/schema/run';
import { catchUp, followClock } from '../../lib/timer/advance';
import { applyCommand, startRun, type Command, type RunPlan } from '../../lib/timer/commands';
import { cueOfCommand, cuesDue, opensWithAgitation } from '../../lib/timer/cues';
import { nextChangeAt } from '../../lib/timer/describe';
import { isActive } from '../../lib/timer/position';
import type { SliceContext } from '../types';
import type { AlertSync } from './alertSync';
import type { RunSaver } from './runSaver';
import type { Speaker } from './speaker';

/** A tick later than this means that the app was frozen. An older cue would mislead, not help. */
const STALL_MS = 5000;

/** Moves the run along. Each promise resolves once storage and the alerts match it. */
export interface Timer {
  restore(run: Run | null, damaged: boolean): void;
  /** Brings the run up to the present. */
  tick(): void;
  wake(): Promise<void>;
  begin(plan: RunPlan): Promise<void>;
  command(command: Command, runId?: string): Promise<void>;
  close(): Promise<void>;
}

interface Parts {
  readonly saver: RunSaver;
  readonly alerts: AlertSync;
  readonly speaker: Speaker;
}

export function createTimer(context: SliceContext, { saver, alerts, speaker }: Parts): Timer {
  const { set, get, services, log } = context;
  const { clock, presence, cues } = services;
  let cancelWake: (() => void) | undefined;
  let wasInFront = false;

  const isAudible = (inFront: boolean): boolean => inFront || cues.playsOutOfSight;

  function holdDevice(): void {
    if (!presence.isInFront()) return;
    const active = isActive(get().run);
    if (active) speaker.prepare();
    services.keepAwake('run', active).catch(log.failure('keeping the screen on'));
  }

  async function persist(): Promise<void> {
    await Promise.all([saver.sync(), alerts.sync()]);
  }

  function show(run: Run | null, now: number): Promise<void> {
    const before = get().run;
    const missedMore = !!run?.missed && run.missed.lastIndex !== before?.missed?.lastIndex;
    set({ run, now, ...(missedMore && { timerOpen: true }) });
    wasInFront = presence.isInFront();
    cancelWake?.();
    const wakeAt = run && nextChangeAt(run, now);
    cancelWake = wakeAt === null ? undefined : clock.after(wakeAt - clock.now(), tick);
    if (isActive(run) !== isActive(before)) holdDevice();
    return run === before ? Promise.resolve() : persist();
  }

  function settle(now: number): Run | null {
    const { run: before, now: seenAt } = get();
    if (!before) return null;
    const run = followClock(before, Math.min(0, now - seenAt));
    if (wasInFront) alerts.markSpent();
    if (isAudible(wasInFront)) {
      const cue = cuesDue(run, Math.max(seenAt, now - STALL_MS), now).at(-1);
      if (cue) speaker.play(cue.kind);
    }
    return catchUp(run, now, wasInFront && now - seenAt <= STALL_MS);
  }

  function tick(): void {
    const now = clock.now();
    void show(settle(now), now);
  }

  function wake(): Promise<void> {
    tick();
    return persist();
  }

  function onPresence(): void {
    void wake();
    holdDevice();
  }
  presence.onChange(() => get().ready && onPresence());

  return {
    tick,
    wake,
    restore(run, damaged) {
      set({ run, now: clock.now(), runUnknown: damaged, timerOpen: run !== null });
      if (run) set({ strandedInSafelight: false });
      onPresence();
    },
    begin(plan) {
      const now = clock.now();
      const run = startRun(plan, services.newId(), now);
      get().dismissProblem();
      if (opensWithAgitation(run, now)) speaker.play('agitate');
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
      if (run.position !== before.position) alerts.markSpent();
      const cue = cueOfCommand(before, command, run, now);
      if (cue && isAudible(presence.isInFront())) speaker.play(cue);
      return show(run, now);
    },
    close() {
      set({ timerOpen: false });
      return show(null, clock.now());
    },
  };
}
