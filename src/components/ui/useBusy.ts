import { useRef } from 'react';

/** A press handler that ignores further presses until its work is done, so nothing saves twice. */
export function useBusy(work: () => Promise<unknown>): () => void {
  const busy = useRef(false);
  return () => {
    if (busy.current) return;
    busy.current = true;
    void work().finally(() => {
      busy.current = false;
    });
  };
}
