import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../app/Page';
import { ListRow } from '../ui/ListRow';

const places = [
  ['journal', 'Journal'],
  ['chemicals', 'Chemicals'],
  ['settings', 'Settings'],
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page tabRoot title={t('common.tabs.more')}>
      {places.map(([name, route]) => (
        <ListRow
          key={name}
          title={t(`${name}.title`)}
          onPress={() => navigation.navigate(route)}
          testID={`more-${name}`}
        />
      ))}
    </Page>
  );
}
