import { useEffect, useState } from 'react';

import { useAppStore } from './storeHooks';

/** Loads code that the timer must not pay for. Null until it is there; a failure is reported. */
export function useModule<Module>(load: () => Promise<Module>): Module | null {
  const store = useAppStore();
  const [module, setModule] = useState<Module | null>(null);
  useEffect(() => {
    void store.getState().attempt('scan', load, 'scan.errors.failed').then(setModule);
  }, [load, store]);
  return module;
}
