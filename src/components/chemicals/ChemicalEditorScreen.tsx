import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { blankChemical, chemicalForm } from '../../lib/forms/chemicalForms';
import { chemicalSchema } from '../../lib/schema/chemical';
import { useApp, useAppStore } from '../app/storeHooks';
import { FormChoice, FormDilution, FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useEditedRecord } from '../forms/useEditedRecord';
import { useRecordForm } from '../forms/useRecordForm';

export function ChemicalEditorScreen({
  route,
}: StaticScreenProps<{ chemicalId?: string }>): ReactElement {
  const { t } = useTranslation();
  const { saveChemical, deleteChemical } = useAppStore().getState();
  const { record, stored } = useEditedRecord('chemicals', route.params.chemicalId, blankChemical);
  const form = useRecordForm((context) => chemicalForm(context, record));
  const { control } = form;
  const count = useApp(
    ({ library }) => library.batches.filter(({ chemicalId }) => chemicalId === record.id).length,
  );

  return (
    <FormPage
      title={t(stored ? 'chemicals.edit' : 'chemicals.add')}
      form={form}
      save={saveChemical}
      deletion={
        stored && {
          name: record.name,
          body: t('chemicals.deleteBody', { count }),
          back: 2,
          remove: () => deleteChemical(record.id),
        }
      }
    >
      <FormText control={control} name="name" label={t('form.name')} />
      <FormChoice
        control={control}
        name="type"
        label={t('chemicals.type')}
        values={chemicalSchema.shape.type.options}
        nameOf={(type) => t(`chemicals.types.${type}`)}
      />
      <FormDilution
        control={control}
        name="defaultDilution"
        label={t('chemicals.defaultDilution')}
      />
      <FormText control={control} name="notes" label={t('form.notes')} multiline />
    </FormPage>
  );
}
