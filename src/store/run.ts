import type { Run } from '../lib/schema/run';
import type { Command, RunPlan } from '../lib/timer/commands';
import type { Timer } from './parts/timer';
import type { SliceContext } from './types';

/** Each change applies at once, and resolves when storage and the alerts match. */
export interface RunSlice {
  readonly run: Run | null;
  /** There may be a run that could not be read. Its alerts are then all that is left of it. */
  readonly runUnknown: boolean;
  /** The moment that `run` and the screen describe. Moves on each second of the countdown, in front. */
  readonly now: number;
  /** The clock was set to another time during this step, which has kept its length. */
  readonly clockChanged: boolean;
  readonly timerOpen: boolean;
  setTimerOpen(open: boolean): void;
  /** Brings the run up to the present, in case its next wake is overdue. */
  catchUp(): void;
  /** Starts a run in place of any other. */
  beginRun(plan: RunPlan): Promise<void>;
  command(command: Command): Promise<void>;
  /** Forgets the run and leaves the timer. */
  closeRun(): Promise<void>;
}

export function createRunSlice({ set, get }: SliceContext, timer: Timer): RunSlice {
  /** What the next setup starts from. */
  async function remember({ tankMl, recipeId, batchId }: RunPlan): Promise<void> {
    const { settings, changeSettings } = get();
    const { [recipeId]: lastBatchId = null, ...others } = settings.batchByRecipe;
    if (tankMl === settings.tankMl && batchId === lastBatchId) return;
    const batchByRecipe = batchId === null ? others : { ...others, [recipeId]: batchId };
    await changeSettings({ tankMl, batchByRecipe });
  }

  return {
    run: null,
    runUnknown: true,
    now: 0,
    clockChanged: false,
    timerOpen: false,
    setTimerOpen: (timerOpen) => set({ timerOpen }),
    catchUp: () => get().run && timer.tick(),
    async beginRun(plan) {
      await Promise.all([timer.begin(plan), remember(plan)]);
    },
    command: (command) => timer.command(command),
    closeRun: timer.close,
  };
}
