import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../app/storeHooks';
import { useTheme } from '../theme/ThemeContext';
import { useConfirm } from '../ui/DialogHost';

/** The first time that the screen goes red, says what red cannot protect. */
export function useSafelightNote(): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const changeSettings = useApp((state) => state.changeSettings);
  const unseen = useApp((state) => state.run !== null && !state.settings.safelightNoteSeen);
  const due = useTheme().safelight && unseen;

  const show = useEffectEvent(async () => {
    await confirm({
      title: t('safelight.noteTitle'),
      body: t('safelight.noteBody'),
      confirm: t('safelight.understood'),
      cancel: null,
    });
    await changeSettings({ safelightNoteSeen: true });
  });
  useEffect(() => {
    if (due) void show();
  }, [due]);
}
