import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../app/Page';
import { ListRow } from '../ui/ListRow';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page tabRoot title={t('common.tabs.more')}>
      <ListRow
        title={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
        testID="more-settings"
      />
    </Page>
  );
}
