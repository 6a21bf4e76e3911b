import { nextCue } from '../../lib/timer/cues';
import type { Breathe } from '../../services/scan/types';
import type { SliceContext } from '../types';
import { until } from './until';

/** Long work lets go at least this often, so that the countdown turns over on time. */
const SLICE_MS = 20;
/** A cue needs a moment to start after JavaScript is free again. */
const MARGIN_MS = 500;

/**
 * How heavy work shares the one JavaScript thread with a run. Work that cannot be cut into slices
 * waits for a gap between cues that is long enough for it.
 */
export function createBreathe(context: SliceContext, onWait?: (waiting: boolean) => void): Breathe {
  const { get, services } = context;
  const { clock } = services;
  let sliceStart = clock.now();

  function fits(ms: number): boolean {
    const { run, now } = get();
    const cue = nextCue(run, now);
    return !cue || cue.at - clock.now() > ms + MARGIN_MS;
  }

  return async (ms) => {
    if (Math.abs(clock.now() - sliceStart) >= SLICE_MS) {
      await new Promise<void>((resolve) => clock.after(0, resolve));
      sliceStart = clock.now();
    }
    if (ms <= SLICE_MS || fits(ms)) return;
    onWait?.(true);
    await until(context, () => fits(ms));
    onWait?.(false);
  };
}
