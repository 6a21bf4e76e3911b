import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppStore } from './storeHooks';

/**
 * Loads code that the timer must not pay for. Null until it is there. A failure is reported, and
 * the next visit to the screen tries again.
 */
export function useModule<Module>(load: () => Promise<Module>): Module | null {
  const store = useAppStore();
  const [module, setModule] = useState<Module | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (!module)
        void store.getState().attempt('scan', load, 'scan.errors.failed').then(setModule);
    }, [module, load, store]),
  );
  return module;
}
