import { t } from '../../../test/fixtures';
import { context, NOW, submit } from '../../../test/forms';
import { builtInRecipes } from '../recipes/builtIn';
import type { Settings } from '../schema/settings';
import { batchForm, blankBatch } from './chemicalForms';
import { journalForm, newEntry } from './journalForm';
import { recipeForm } from './recipeForm';

test.each<Partial<Settings>>([{}, { tempScale: 'F', volumeUnit: 'oz' }, { language: 'de' }])(
  'saving an untouched form with %j changes no stored value',
  (settings) => {
    for (const recipe of builtInRecipes(t)) {
      expect(submit(recipeForm(context(settings), recipe)).data).toEqual(recipe);
    }
    const batch = blankBatch('batch', 'chemical', NOW);
    expect(submit(batchForm(context(settings), batch)).data).toEqual(batch);
    const entry = { ...newEntry('entry', NOW), film: 'Acros', actualTempC: 20.555 };
    expect(submit(journalForm(context(settings), entry)).data).toEqual(entry);
  },
);

test('a date must exist, have a full year and not be in the future', () => {
  const form = batchForm(context(), blankBatch('batch', 'chemical', '2027-01-06T12:00:00.000Z'));
  const on = (day: string, month: string, year: string) =>
    submit(form, { mixedAt: { day, month, year } });
  expect(new Date(on('29', '02', '2028').data!.mixedAt).toDateString()).toBe('Tue Feb 29 2028');
  expect(on('29', '2', '2027').messages).toEqual(['mixedAt: There is no such day.']);
  expect(on('1', '3', '2028').messages).toEqual(['mixedAt: That day is still to come.']);
  expect(on('1', '2', '27').messages).toEqual(['mixedAt: Enter the year with four digits.']);
});
