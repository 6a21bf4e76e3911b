import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { homes, showsOn } from '../app/problemHomes';
import { useApp, useAppStore } from '../app/storeHooks';

/** Whether the current error may show on this screen. Leaving its own screen dismisses it. */
export function useProblemHere(): boolean {
  const { name } = useRoute();
  const store = useAppStore();
  useFocusEffect(
    useCallback(
      () => () => {
        const { problem, dismissProblem } = store.getState();
        if (problem && homes[problem.topic]?.includes(name)) dismissProblem();
      },
      [name, store],
    ),
  );
  return useApp(({ problem }) => !problem || showsOn(problem.topic, name));
}
