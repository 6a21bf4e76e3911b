import { builtIn, t } from '../../../test/fixtures';
import { createFormat } from '../format';
import { builtInRecipes } from '../recipes/builtIn';
import { defaultSettings, type Settings } from '../schema/settings';
import { batchForm, blankBatch } from './chemicalForms';
import type { Form } from './fields';
import { journalForm, newEntry } from './journalForm';
import { recipeForm } from './recipeForm';

const NOW = '2027-01-06T12:34:56.000Z';

function context(change: Partial<Settings> = {}) {
  const settings = { ...defaultSettings, ...change };
  return { t, settings, format: createFormat({ ...settings, uses24HourClock: true }) };
}

function submit<Text, Value>({ text, schema }: Form<Text, Value>, change: Partial<Text> = {}) {
  const { data, error } = schema.safeParse({ ...text, ...change });
  return {
    data,
    messages: error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`),
  };
}

test.each<Partial<Settings>>([{}, { tempScale: 'F', volumeUnit: 'oz' }, { language: 'de' }])(
  'saving an untouched form with %j changes no stored value',
  (settings) => {
    for (const recipe of builtInRecipes(t)) {
      expect(submit(recipeForm(context(settings), recipe)).data).toEqual(recipe);
    }
    const batch = blankBatch('batch', 'chemical', NOW);
    expect(submit(batchForm(context(settings), batch)).data).toEqual(batch);
    const entry = { ...newEntry('entry', NOW, []), film: 'Acros', actualTempC: 20.555 };
    expect(submit(journalForm(context(settings), entry)).data).toEqual(entry);
  },
);

test('a recipe’s faults are each named at their field', () => {
  const form = recipeForm(context(), builtIn('hp5-id11'));
  const agitation = { initialSec: '', everySec: '60', forSec: '' };
  const { messages } = submit(form, {
    film: '  ',
    developerName: 'x'.repeat(201),
    dilution: { a: '0', b: '1,000' },
    compFactor: '10%',
    steps: [{ ...form.text.steps[0]!, agitation }],
  });
  expect(messages).toEqual([
    'film: Enter a name.',
    'developerName: This has 201 characters. The limit is 200.',
    'dilution.a: Enter a number from 0.1 to 1000.',
    'dilution.b: That could be thousands or decimals. Leave out the comma or point.',
    'compFactor: Enter a number from 1 to 1.3.',
    'steps.0.agitation.forSec: To repeat, fill in both “Then every” and “For”.',
  ]);
});

test('advice does not outlive the developer or dilution that it was about', () => {
  const form = recipeForm(context(), builtIn('tmax100-hc110'));
  expect(submit(form, { film: 'Acros' }).data?.advice).toEqual(['fromConcentrate']);
  expect(submit(form, { dilution: { a: '1', b: '63' } }).data).toMatchObject({
    advice: [],
    minConcentrateMlPerRoll: 6.25,
  });
  expect(submit(form, { developerName: 'Rodinal' }).data).toMatchObject({
    advice: [],
    minConcentrateMlPerRoll: null,
    sources: [],
  });
});

test('a date must exist and have a full year', () => {
  const form = batchForm(context(), blankBatch('batch', 'chemical', NOW));
  const on = (day: string, month: string, year: string) =>
    submit(form, { mixedAt: { day, month, year } });
  expect(new Date(on('29', '02', '2028').data!.mixedAt).toDateString()).toBe('Tue Feb 29 2028');
  expect(on('29', '2', '2027').messages).toEqual(['mixedAt: There is no such day.']);
  expect(on('1', '2', '27').messages).toEqual(['mixedAt: Enter the year with four digits.']);
});
