import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createFormat, type Format } from '../../lib/format';
import type { Run } from '../../lib/schema/run';
import type { AppState, AppStore } from '../../store/types';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('No store above this component');
  return store;
}

/** Re-renders when the selected value changes; objects and arrays are compared one level deep. */
export function useApp<Value>(select: (state: AppState) => Value): Value {
  const store = useAppStore();
  const inSight = useMemo(
    () => ({
      ...store,
      // Nothing is drawn out of sight. The return to the app is itself a change.
      subscribe: (listener: Parameters<AppStore['subscribe']>[0]) =>
        store.subscribe((state, before) => state.inFront && listener(state, before)),
    }),
    [store],
  );
  return useStore(inSight, useShallow(select));
}

/** Something about the run at this moment; undefined when there is no run. */
export function useRun<Value>(select: (run: Run, now: number) => Value): Value | undefined {
  return useApp(({ run, now }) => (run ? select(run, now) : undefined));
}

export function useFormat(): Format {
  const options = useApp(({ settings: { language, tempScale, volumeUnit }, deviceLocale }) => ({
    language,
    tempScale,
    volumeUnit,
    uses24HourClock: deviceLocale.uses24HourClock,
  }));
  return useMemo(() => createFormat(options), [options]);
}
