import {
  StackActions,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import type { Photo } from '../../lib/schema/photo';
import type { OutputFormat } from '../../lib/schema/settings';
import type { Capture } from '../../services/scan/types';
import { useApp } from '../app/storeHooks';
import { useLeaveGuard } from '../app/useLeaveGuard';

export interface Saving {
  /** Null unless a save is under way. */
  readonly percent: number | null;
  save(photo: Photo, output: OutputFormat): Promise<void>;
}

/**
 * Saves, and goes to Photos. Back stops a save before it asks about discarding, so that the answer
 * can never come too late.
 */
export function useSaving(capture: Capture, edited: boolean): Saving {
  const navigation = useNavigation();
  const inView = useIsFocused();
  const savePositive = useApp((state) => state.savePositive);
  const [state, setState] = useState<'editing' | number | 'stopped' | 'saved'>('editing');
  /** Null when it is too late to stop the save, or there is none. */
  const stopper = useRef<AbortController | null>(null);
  const percent = typeof state === 'number' ? state : null;

  useLeaveGuard(state === 'stopped' || (state === 'editing' && edited));
  usePreventRemove(percent !== null, () => {
    if (!stopper.current) return;
    stopper.current.abort();
    stopper.current = null;
    setState('stopped');
  });
  useEffect(() => {
    if (state === 'stopped') navigation.goBack();
  }, [state, navigation]);
  useEffect(() => {
    if (state === 'saved' && inView) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Photos' }));
    }
  }, [state, inView, navigation]);

  return {
    percent,
    async save(photo, output) {
      if (stopper.current) return;
      const { signal } = (stopper.current = new AbortController());
      setState(0);
      const saved = await savePositive(photo, capture, output, {
        signal,
        onProgress(share) {
          if (signal.aborted) return;
          if (share === 1) stopper.current = null;
          setState(Math.floor(share * 20) * 5);
        },
      });
      if (signal.aborted) return;
      stopper.current = null;
      setState(saved ? 'saved' : 'editing');
    },
  };
}
