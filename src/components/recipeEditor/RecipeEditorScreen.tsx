import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { dilutionText } from '../../lib/forms/fields';
import { blankRecipe, recipeForm } from '../../lib/forms/recipeForm';
import type { Chemical } from '../../lib/schema/chemical';
import { useApp, useAppStore } from '../app/storeHooks';
import { FormDilution, FormTemperature, FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useEditedRecord } from '../forms/useEditedRecord';
import { useRecordForm, useWording } from '../forms/useRecordForm';
import { Picker } from '../ui/Picker';
import { Text } from '../ui/Text';
import { StepList } from './StepList';

export function RecipeEditorScreen({
  route,
}: StaticScreenProps<{ recipeId?: string }>): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useNavigation();
  const { saveRecipe, remove } = useAppStore().getState();
  const { record, stored } = useEditedRecord('recipes', route.params.recipeId, (id, now) =>
    blankRecipe(wording, id, now),
  );
  const form = useRecordForm((context) => recipeForm(context, record));
  const [openStep, setOpenStep] = useState(0);
  const developers = useApp((state) =>
    state.library.chemicals.filter(({ type }) => type === 'developer'),
  );
  const chemicalId = useWatch({ control: form.control, name: 'chemicalId' });

  function pick(chemical: Chemical | null): void {
    const changed = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue('chemicalId', chemical?.id ?? null, changed);
    if (!chemical) return;
    const { a, b } = dilutionText(wording, chemical.defaultDilution);
    form.setValue('developerName', chemical.name, changed);
    form.setValue('dilution.a', a, changed);
    form.setValue('dilution.b', b, changed);
  }

  return (
    <FormPage
      title={t(stored ? 'recipeEditor.title' : 'develop.newRecipe')}
      form={form}
      save={async (recipe) => (await saveRecipe(recipe)) !== null}
      onSaved={
        stored
          ? undefined
          : () => navigation.dispatch(StackActions.replace('Recipe', { recipeId: record.id }))
      }
      onInvalid={({ steps }) => Array.isArray(steps) && setOpenStep(steps.findIndex(Boolean))}
      deletion={
        stored && { name: record.film, back: 2, remove: () => remove('recipes', record.id) }
      }
    >
      <FormText name="film" label={t('recipeEditor.film')} />
      <FormText name="exposureIndex" label={t('recipe.exposureIndex')} inputMode="numeric" />
      {developers.length > 0 && (
        <Picker
          label={t('recipeEditor.fromChemicals')}
          chosen={developers.find((chemical) => chemical.id === chemicalId)?.name}
          options={developers.map((value) => ({
            value,
            title: value.name,
            detail: format.dilution(value.defaultDilution),
          }))}
          onChange={pick}
        />
      )}
      <FormText
        name="developerName"
        label={t('recipeEditor.developer')}
        onChangeText={() => pick(null)}
      />
      <FormDilution name="dilution" label={t('recipe.dilution')} />
      <FormTemperature name="stdTempC" label={t('recipe.standardTemperature')} />
      <FormText name="compFactor" label={t('recipe.factor')} inputMode="decimal" />
      <Text variant="small" tone="muted">
        {t('recipeEditor.factorHint')}
      </Text>
      <StepList open={openStep} setOpen={setOpenStep} />
    </FormPage>
  );
}
