import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { dilutionText } from '../../lib/forms/fields';
import { blankRecipe, recipeForm } from '../../lib/forms/recipeForm';
import type { Chemical } from '../../lib/schema/chemical';
import { useApp, useAppStore } from '../app/storeHooks';
import { FormDilution, FormTemperature, FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useEditedRecord } from '../forms/useEditedRecord';
import { AS_TYPED, useRecordForm, useWording } from '../forms/useRecordForm';
import { Picker } from '../ui/Picker';
import { Text } from '../ui/Text';
import { LossNote } from './LossNote';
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
  const { control } = form;
  const chemicalId = useWatch({ control, name: 'chemicalId' });
  const dilutionKnown = useRef(stored);

  function pick(chemical: Chemical | null): void {
    form.setValue('chemicalId', chemical?.id ?? null, AS_TYPED);
    if (!chemical) return;
    form.setValue('developerName', chemical.name, AS_TYPED);
    if (dilutionKnown.current) return;
    form.setValue('dilution', dilutionText(wording, chemical.defaultDilution), AS_TYPED);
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
      note={<LossNote recipe={record} control={control} />}
      deletion={
        stored && { name: record.film, back: 2, remove: () => remove('recipes', record.id) }
      }
    >
      <FormText control={control} name="film" label={t('recipeEditor.film')} />
      <FormText
        control={control}
        name="exposureIndex"
        label={t('recipe.exposureIndex')}
        inputMode="numeric"
      />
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
        control={control}
        name="developerName"
        label={t('recipeEditor.developer')}
        onChangeText={() => pick(null)}
      />
      <FormDilution
        control={control}
        name="dilution"
        label={t('recipe.dilution')}
        onChange={() => (dilutionKnown.current = true)}
      />
      <FormTemperature control={control} name="stdTempC" label={t('recipe.standardTemperature')} />
      <FormText
        control={control}
        name="compFactor"
        label={t('recipe.factor')}
        inputMode="decimal"
      />
      <Text variant="small" tone="muted">
        {t('recipeEditor.factorHint')}
      </Text>
      <StepList open={openStep} setOpen={setOpenStep} />
      <FormText
        control={control}
        name="reusePercent"
        label={t('recipeEditor.reuse')}
        unit="%"
        inputMode="decimal"
      />
      <Text variant="small" tone="muted">
        {t('recipeEditor.reuseHint')}
      </Text>
      <FormText control={control} name="notes" label={t('form.notes')} multiline />
    </FormPage>
  );
}
