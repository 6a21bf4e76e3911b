import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { namedBatches } from '../../lib/chemistry/batch';
import { batchForm, blankBatch } from '../../lib/forms/chemicalForms';
import { useAppStore } from '../app/storeHooks';
import { FormChoice, FormDate, FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useEditedRecord } from '../forms/useEditedRecord';
import { useRecordForm, useWording } from '../forms/useRecordForm';
import { batchName, batchState } from './batchWording';

type Props = StaticScreenProps<{ chemicalId: string; batchId?: string }>;

export function BatchEditorScreen({ route: { params } }: Props): ReactElement {
  const { t, format, settings } = useWording();
  const { library, saveBatch, remove } = useAppStore().getState();
  const { record, stored } = useEditedRecord('batches', params.batchId, (id, now) =>
    blankBatch(id, params.chemicalId, now),
  );
  const form = useRecordForm((context) => batchForm(context, record));
  const { control } = form;
  const named = namedBatches(library).find(({ id }) => id === record.id);
  const chemical = library.chemicals.find(({ id }) => id === record.chemicalId);

  return (
    <FormPage
      title={t(stored ? 'batches.batch' : 'batches.add')}
      form={form}
      save={(batch) => saveBatch(record, batch)}
      deletion={
        named !== undefined && {
          name: batchName(named, format),
          body: `${batchState(record, t, format)}\n${t('form.deleteBody')}`,
          back: 1,
          remove: () => remove('batches', record.id),
        }
      }
    >
      <FormDate control={control} name="mixedAt" label={t('batches.mixedAt')} />
      <FormText
        control={control}
        name="volumeMl"
        label={t('batches.volume')}
        unit={settings.volumeUnit}
        inputMode="decimal"
      />
      <FormText
        control={control}
        name="capacityRolls"
        label={t('batches.capacity')}
        inputMode="numeric"
      />
      <FormText
        control={control}
        name="rollsUsed"
        label={t('batches.rollsUsed')}
        inputMode="numeric"
      />
      {chemical?.type === 'developer' && (
        <FormChoice
          control={control}
          name="reused"
          label={t('batches.reused')}
          values={[true, false, null]}
          nameOf={(reused) => t(`batches.reuse.${reused === null ? 'ask' : reused ? 'yes' : 'no'}`)}
        />
      )}
    </FormPage>
  );
}
