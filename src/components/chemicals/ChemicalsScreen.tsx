import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { searchKey } from '../../lib/search';
import { sortedBy } from '../../lib/sortedBy';
import { ListPage } from '../app/ListPage';
import { useApp, useFormat } from '../app/storeHooks';
import { ListRow } from '../ui/ListRow';

export function ChemicalsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const chemicals = useApp((state) => state.library.chemicals);
  return (
    <ListPage
      title={t('chemicals.title')}
      items={sortedBy(chemicals, ({ name }) => searchKey(name))}
      row={({ id, name, type, defaultDilution }) => (
        <ListRow
          title={name}
          detail={`${t(`chemicals.types.${type}`)} · ${format.dilution(defaultDilution)}`}
          onPress={() => navigation.navigate('Chemical', { chemicalId: id })}
          testID="chemical"
        />
      )}
      empty={t('chemicals.empty')}
      add={{ label: t('chemicals.add'), onPress: () => navigation.navigate('ChemicalEditor', {}) }}
    />
  );
}
