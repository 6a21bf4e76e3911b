import type { AppState, SliceContext } from '../types';

/** Resolves at once if the state passes the test, or else at the first change after which it does. */
export function until(
  { get, subscribe }: SliceContext,
  test: (state: AppState) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    if (test(get())) return resolve();
    const stop = subscribe((state) => test(state) && (stop(), resolve()));
  });
}
