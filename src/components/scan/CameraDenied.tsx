import { openSettings } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Scroll } from '../ui/Scroll';
import { Text } from '../ui/Text';

export function CameraDenied(): ReactElement {
  const { t } = useTranslation();
  // A page cannot open the browser's settings, so it says where they are.
  const [explained, setExplained] = useState(false);
  const open = (): void => (Platform.OS === 'web' ? setExplained(true) : void openSettings());
  return (
    <Scroll padded testID="scan-denied">
      <Text>{t('scan.denied')}</Text>
      <Button label={t('common.openSettings')} onPress={open} />
      {explained && <Notice kind="warning">{t('scan.deniedInBrowser')}</Notice>}
    </Scroll>
  );
}
