import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useApp } from '../app/storeHooks';

/** Takes up a roll's conversions where a relaunch cut them off. Not at launch, which is the timer's. */
export function useWaitingFrames(): void {
  const convertWaiting = useApp((state) => state.convertWaiting);
  useFocusEffect(useCallback(() => void convertWaiting(), [convertWaiting]));
}
