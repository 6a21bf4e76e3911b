import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../ui/DialogHost';

/** Asks before a screen with unsaved changes is left. Call the result once they are dealt with. */
export function useLeaveGuard(changed: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const settled = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    const leave =
      settled.current ||
      (await confirm({
        title: t('form.discardTitle'),
        confirm: t('form.discard'),
        cancel: t('form.keepEditing'),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });
  return () => {
    settled.current = true;
  };
}
