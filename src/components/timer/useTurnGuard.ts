import { useEffect } from 'react';

import { useAppStore } from '../app/storeHooks';
import { useTouchGuard } from '../ui/touch/TouchArea';

/** When the clock changes the step, a tap that was meant for the old one must not reach the new. */
export function useTurnGuard(): void {
  const store = useAppStore();
  const guard = useTouchGuard();
  useEffect(
    () =>
      store.subscribe(({ run }, before) => {
        if (run?.turnedAt && run.turnedAt !== before.run?.turnedAt) guard.interrupt();
      }),
    [guard, store],
  );
}
