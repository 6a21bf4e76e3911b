import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { prompt } from '../../lib/timer/describe';
import { isActive } from '../../lib/timer/position';
import { useApp } from '../app/storeHooks';
import { useConfirm } from '../ui/DialogHost';

/** Gives a function that says what red cannot protect, until it is read or `signal` withdraws it. */
export function useShowSafelightNote(): (signal?: AbortSignal) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const changeSettings = useApp((state) => state.changeSettings);
  return useCallback(
    async (signal) => {
      await confirm({
        title: t('safelight.noteTitle'),
        body: t('safelight.noteBody'),
        confirm: t('safelight.understood'),
        cancel: null,
        unasked: signal !== undefined,
        signal,
      });
      if (!signal?.aborted) await changeSettings({ safelightNoteSeen: true });
    },
    [changeSettings, confirm, t],
  );
}

/** For someone who first goes red on the timer. The note gives way whenever there is work to do. */
export function useSafelightNote(): void {
  const show = useShowSafelightNote();
  const due = useApp(
    ({ run, now, settings }) =>
      !!run?.safelight &&
      !run.touchLocked &&
      !settings.safelightNoteSeen &&
      (!isActive(run) || ['rest', 'stand', 'paused'].includes(prompt(run, now).kind)),
  );
  useEffect(() => {
    if (!due) return undefined;
    const withdrawal = new AbortController();
    void show(withdrawal.signal);
    return () => withdrawal.abort();
  }, [due, show]);
}
