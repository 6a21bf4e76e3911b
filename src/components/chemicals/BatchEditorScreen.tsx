import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { batchForm, blankBatch } from '../../lib/forms/chemicalForms';
import { useAppStore } from '../app/storeHooks';
import { FormDate, FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useEditedRecord } from '../forms/useEditedRecord';
import { useRecordForm, useWording } from '../forms/useRecordForm';

type Props = StaticScreenProps<{ chemicalId: string; batchId?: string }>;

export function BatchEditorScreen({ route: { params } }: Props): ReactElement {
  const { t, format, settings } = useWording();
  const { saveBatch, remove } = useAppStore().getState();
  const { record, stored } = useEditedRecord('batches', params.batchId, (id, now) =>
    blankBatch(id, params.chemicalId, now),
  );
  const form = useRecordForm((context) => batchForm(context, record));

  return (
    <FormPage
      title={t(stored ? 'batches.batch' : 'batches.add')}
      form={form}
      save={(batch) => saveBatch(record, batch)}
      deletion={
        stored && {
          name: format.date(Date.parse(record.mixedAt)),
          back: 1,
          remove: () => remove('batches', record.id),
        }
      }
    >
      <FormDate name="mixedAt" label={t('batches.mixedAt')} />
      <FormText
        name="volumeMl"
        label={t('batches.volume')}
        unit={settings.volumeUnit}
        inputMode="decimal"
      />
      <FormText name="capacityRolls" label={t('batches.capacity')} inputMode="numeric" />
      <FormText name="rollsUsed" label={t('batches.rollsUsed')} inputMode="numeric" />
    </FormPage>
  );
}
