import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { namedBatches } from '../../lib/chemistry/batch';
import { ListPage } from '../app/ListPage';
import { useApp, useFormat } from '../app/storeHooks';
import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Card, Column, Fact, SectionTitle } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { batchDay, batchStates } from './batchWording';

export function ChemicalScreen({
  route,
}: StaticScreenProps<{ chemicalId: string }>): ReactElement | null {
  const { chemicalId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { chemicals, batches } = useApp((state) => state.library);
  const chemical = chemicals.find(({ id }) => id === chemicalId);
  if (!chemical) return null;
  const own = batches.filter((batch) => batch.chemicalId === chemicalId);
  const states = batchStates(own, t, format);

  return (
    <ListPage
      title={chemical.name}
      action={
        <Button
          label={t('common.edit')}
          onPress={() => navigation.navigate('ChemicalEditor', { chemicalId })}
        />
      }
      header={
        <Column gap="xl" style={{ padding: space.lg, paddingBottom: space.xs }}>
          <Card>
            <Fact name={t('chemicals.type')} value={t(`chemicals.types.${chemical.type}`)} />
            <Fact
              name={t('chemicals.defaultDilution')}
              value={format.dilution(chemical.defaultDilution)}
            />
            {chemical.notes !== '' && <Text numberOfLines={8}>{chemical.notes}</Text>}
          </Card>
          <SectionTitle>{t('batches.title')}</SectionTitle>
        </Column>
      }
      items={namedBatches({ chemicals, batches: own })}
      row={(batch) => (
        <ListRow
          title={batchDay(batch, format)}
          detail={states.get(batch.id)}
          onPress={() => navigation.navigate('BatchEditor', { chemicalId, batchId: batch.id })}
          testID="batch"
        />
      )}
      empty={t('batches.empty')}
      add={{
        label: t('batches.add'),
        onPress: () => navigation.navigate('BatchEditor', { chemicalId }),
      }}
    />
  );
}
