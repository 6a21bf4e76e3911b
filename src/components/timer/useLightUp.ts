import { useTranslation } from 'react-i18next';

import { useTheme } from '../theme/ThemeContext';
import { useConfirm } from '../ui/DialogHost';

/** Does something that takes the user out of safelight, asking first if the screen is red. */
export function useLightUp(): (action: () => unknown) => void {
  const { t } = useTranslation();
  const { safelight } = useTheme();
  const confirm = useConfirm();
  return (action) => {
    if (!safelight) {
      action();
      return;
    }
    void confirm({
      title: t('safelight.offTitle'),
      body: t('safelight.offBody'),
      confirm: t('safelight.off'),
      cancel: t('safelight.stay'),
      destructive: true,
    }).then((confirmed) => confirmed && action());
  };
}
