import { coalesced } from '../../lib/serialQueue';
import type { Topic } from '../problems';
import type { SliceContext } from '../types';

const [FIRST_WAIT_MS, LONGEST_WAIT_MS] = [1000, 30_000];

/**
 * Gives a function that makes something match the store, by work that is safe to repeat. After a
 * failure it tries again by itself, less and less often, until it succeeds. With a `topic` the user
 * is told, but not again for each of those tries.
 */
export function persistently(
  { get, log, services: { clock } }: SliceContext,
  { doing, topic }: { readonly doing: string; readonly topic?: Topic },
  work: () => Promise<void>,
): () => Promise<void> {
  let asked = false;
  let waitMs = FIRST_WAIT_MS;
  let cancelRetry: (() => void) | undefined;

  const run = coalesced(async (): Promise<void> => {
    const tell = asked;
    asked = false;
    cancelRetry?.();
    try {
      await work();
      waitMs = FIRST_WAIT_MS;
      if (topic) get().dismissProblem(topic);
    } catch (error) {
      log.failure(doing)(error);
      if (topic && tell) get().report(topic, error);
      cancelRetry = clock.after(waitMs, () => void run());
      waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS);
    }
  });

  return () => {
    asked = true;
    return run();
  };
}
