import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { journalForm, newEntry } from '../../lib/forms/journalForm';
import { developerLine } from '../../lib/recipes/wording';
import type { Recipe } from '../../lib/schema/recipe';
import { useAppStore } from '../app/storeHooks';
import { BatchPicker } from '../chemicals/BatchPicker';
import { useBuiltInRecipes, useRecipe } from '../develop/recipeHooks';
import { FormChoice, FormDate, FormTemperature, FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useEditedRecord } from '../forms/useEditedRecord';
import { AS_TYPED, useRecordForm, useWording } from '../forms/useRecordForm';
import { Picker } from '../ui/Picker';
import { AsRunCard } from './AsRunCard';

const RATINGS: readonly (number | null)[] = [1, 2, 3, 4, 5, null];

type Props = StaticScreenProps<{ entryId?: string }>;

export function JournalEntryScreen({ route: { params } }: Props): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { library, save, remove } = useAppStore().getState();
  const { record, stored } = useEditedRecord('journal', params.entryId, newEntry);
  const form = useRecordForm((context) => journalForm(context, record));
  const { control } = form;
  const [recipeId, batch] = useWatch({ control, name: ['recipeId', 'batch'] });
  const recipe = useRecipe(recipeId ?? undefined);
  const recipes = [...library.recipes, ...useBuiltInRecipes()];
  const temperatureKnown = useRef(stored);

  function pick(picked: Recipe | null): void {
    form.setValue('recipeId', picked?.id ?? null, AS_TYPED);
    if (!picked) return;
    form.setValue('film', picked.film, AS_TYPED);
    form.setValue('developerName', picked.developerName, AS_TYPED);
    if (temperatureKnown.current) return;
    form.setValue('actualTempC', format.temperatureNumber(picked.stdTempC), AS_TYPED);
  }
  function runAgain(): void {
    navigation.dispatch(StackActions.replace('Setup', { recipeId, entryId: record.id }));
  }

  return (
    <FormPage
      title={t('journal.entry')}
      form={form}
      save={(entry) => save('journal', entry)}
      onSaved={() => navigation.dispatch(StackActions.popTo('Journal'))}
      onward={
        stored && recipe
          ? { label: t('journal.again'), go: runAgain, testID: 'journal-again' }
          : undefined
      }
      deletion={
        stored && { name: record.film, back: 1, remove: () => remove('journal', record.id) }
      }
    >
      <Picker
        label={t('recipe.title')}
        chosen={recipe?.film}
        options={recipes.map((value) => ({
          value,
          title: value.film,
          detail: developerLine(value, t, format),
        }))}
        onChange={pick}
      />
      <FormText control={control} name="film" label={t('recipeEditor.film')} />
      <FormText control={control} name="developerName" label={t('recipeEditor.developer')} />
      <FormDate control={control} name="date" label={t('journal.date')} />
      <FormTemperature
        control={control}
        name="actualTempC"
        label={t('timer.temperature')}
        onChangeText={() => (temperatureKnown.current = true)}
      />
      <BatchPicker chosen={batch} onChange={(picked) => form.setValue('batch', picked, AS_TYPED)} />
      <FormChoice
        control={control}
        name="rating"
        label={t('journal.rating')}
        values={RATINGS}
        nameOf={(rating) => String(rating ?? t('form.none'))}
      />
      <FormText control={control} name="notes" label={t('form.notes')} multiline />
      {record.development && <AsRunCard asRun={record.development} />}
    </FormPage>
  );
}
