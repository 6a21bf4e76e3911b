export type SerialQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one at a time, in the order given. A job that fails does not stop the next. */
export function createSerialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

/**
 * Runs `job` once at a time. It reads what it needs when its turn comes, so a run that is still
 * waiting serves every caller.
 */
export function coalesced<Result>(job: () => Promise<Result>): () => Promise<Result> {
  const inTurn = createSerialQueue();
  let waiting: Promise<Result> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return job();
    }));
}
