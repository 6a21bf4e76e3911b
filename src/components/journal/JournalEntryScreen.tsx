import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { namedBatches } from '../../lib/chemistry/batch';
import { journalForm, newEntry } from '../../lib/forms/journalForm';
import { developerLine } from '../../lib/recipes/wording';
import type { Recipe } from '../../lib/schema/recipe';
import type { Run } from '../../lib/schema/run';
import { useAppStore } from '../app/storeHooks';
import { BatchPicker } from '../chemicals/BatchPicker';
import { useBuiltInRecipes } from '../develop/recipeHooks';
import { FormChoice, FormDate, FormTemperature, FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useEditedRecord } from '../forms/useEditedRecord';
import { useRecordForm, useWording } from '../forms/useRecordForm';
import { Picker } from '../ui/Picker';

const CHANGED = { shouldDirty: true, shouldValidate: true };

type Props = StaticScreenProps<{ entryId?: string; run?: Run }>;

export function JournalEntryScreen({ route: { params } }: Props): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { library, save, remove } = useAppStore().getState();
  const { record, stored } = useEditedRecord('journal', params.entryId, (id, now) =>
    newEntry(id, now, namedBatches(library), params.run),
  );
  const form = useRecordForm((context) => journalForm(context, record));
  const [recipeId, batch] = useWatch({ control: form.control, name: ['recipeId', 'batch'] });
  const recipes = [...library.recipes, ...useBuiltInRecipes()];

  function pick(recipe: Recipe | null): void {
    form.setValue('recipeId', recipe?.id ?? null, CHANGED);
    if (!recipe) return;
    form.setValue('film', recipe.film, CHANGED);
    form.setValue('developerName', recipe.developerName, CHANGED);
  }

  return (
    <FormPage
      title={t('journal.entry')}
      form={form}
      save={(entry) => save('journal', entry)}
      onSaved={() => navigation.dispatch(StackActions.popTo('Journal'))}
      deletion={
        stored && { name: record.film, back: 1, remove: () => remove('journal', record.id) }
      }
    >
      <Picker
        label={t('recipe.title')}
        chosen={recipes.find(({ id }) => id === recipeId)?.film}
        options={recipes.map((value) => ({
          value,
          title: value.film,
          detail: developerLine(value, format),
        }))}
        onChange={pick}
      />
      <FormText name="film" label={t('recipeEditor.film')} />
      <FormText name="developerName" label={t('recipeEditor.developer')} />
      <FormDate name="date" label={t('journal.date')} />
      <FormTemperature name="actualTempC" label={t('timer.temperature')} />
      <BatchPicker chosen={batch} onChange={(picked) => form.setValue('batch', picked, CHANGED)} />
      <FormChoice
        name="rating"
        label={t('journal.rating')}
        values={[1, 2, 3, 4, 5, null]}
        nameOf={(rating) => String(rating ?? t('form.none'))}
      />
      <FormText name="notes" label={t('form.notes')} multiline />
    </FormPage>
  );
}
