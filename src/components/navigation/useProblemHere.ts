import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Topic } from '../../store/problems';
import { useApp, useAppStore } from '../app/storeHooks';

/** The screens on which an error makes sense. One of any other topic shows everywhere. */
const homes: Partial<Record<Topic, readonly string[]>> = {
  scan: ['Scan', 'Editor'],
  convert: ['Scan', 'Photos'],
  photos: ['Photos', 'Photo'],
};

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
  return useApp(({ problem }) => !problem || (homes[problem.topic]?.includes(name) ?? true));
}
