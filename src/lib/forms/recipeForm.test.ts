import { builtIn } from '../../../test/fixtures';
import { context, NOW, submit } from '../../../test/forms';
import { partedFromBath, type Loss } from '../recipes/revise';
import { blankRecipe, lossesInForm, recipeForm, type RecipeText } from './recipeForm';

const hp5 = recipeForm(context(), builtIn('hp5-id11'));
const agitated = (everySec: string, forSec: string) => ({
  steps: [{ ...hp5.text.steps[0]!, agitation: { initialSec: '', everySec, forSec } }],
});

test('a recipe’s faults are each named at their field', () => {
  const { messages } = submit(hp5, {
    film: '  ',
    developerName: 'x'.repeat(201),
    dilution: { a: '0', a2: '', b: '1,000' },
    compFactor: '10%',
    reusePercent: '101',
    ...agitated('60', ''),
  });
  expect(messages).toEqual([
    'film: Enter a name.',
    'developerName: This has 201 characters. The limit is 200.',
    'dilution.a: Enter a number from 0.1 to 1000.',
    'dilution.b: That could be thousands or decimals. Leave out the comma or point.',
    'compFactor: Enter a number from 1 to 1.3.',
    'reusePercent: Enter a number from 0 to 100.',
    'steps.0.agitation.forSec: To repeat, fill in both “Then every” and “For”.',
  ]);
});

test.each(['1:50', '1+50', '1 + 50', '1 50', '1 100', '1/50', '1+1+100', '１：５０'])(
  'a dilution of %j in one box is told what the boxes are for',
  (b) => {
    const { messages } = submit(hp5, { dilution: { a: '1', a2: '', b } });
    expect(messages).toEqual([expect.stringMatching(/^dilution.b: Each box takes one number/)]);
  },
);

test('a second concentrate and a reuse percentage are optional', () => {
  const read = (a2: string, reusePercent: string) =>
    submit(hp5, { dilution: { a: '1', a2, b: '100' }, reusePercent }).data;
  expect(read('1', '2,5 %')).toMatchObject({
    dilution: { a: 1, a2: 1, b: 100 },
    reusePercent: 2.5,
  });
  expect([read('', '')?.dilution, read('0', '')?.reusePercent]).toEqual([{ a: 1, b: 100 }, null]);
});

test('agitation cannot last longer than its interval', () => {
  expect(submit(hp5, agitated('10', '60')).messages).toEqual([expect.stringMatching(/swapped/)]);
  expect(submit(hp5, agitated('10', '10')).messages).toBeUndefined();
});

test('a standard of 68 in °C is refused until it has a unit', () => {
  expect(submit(hp5, { stdTempC: '68' }).messages).toEqual([expect.stringMatching(/No film is/)]);
  expect(['68 °F', '68 C'].map((stdTempC) => submit(hp5, { stdTempC }).data?.stdTempC)).toEqual([
    20, 68,
  ]);
});

test('a new recipe needs only its film and the developer’s time', () => {
  const form = recipeForm(context(), blankRecipe(context(), 'new', NOW));
  expect(submit(form).messages?.map((text) => text.split(':')[0])).toEqual([
    'film',
    'steps.0.durationSec',
  ]);
  expect(form.text.steps.map(({ kind }) => kind)).toEqual([
    'developer',
    'stop',
    'fixer',
    'wash',
    'other',
  ]);
});

describe('what a copy loses', () => {
  const linked = (developerName: string) => ({ developerName, chemicalId: 'mine' });
  const diluted = { dilution: { a: '1', a2: '', b: '63' } };

  function losses(id: string, change: Partial<RecipeText>): Loss[] {
    const { text } = recipeForm(context(), builtIn(id));
    return lossesInForm(context(), builtIn(id))({ ...text, ...change });
  }

  test.each<[Partial<RecipeText>, Loss[], boolean]>([
    [{ notes: 'Mine', exposureIndex: '80', stdTempC: '20.0', film: ' Kodak T-Max 100' }, [], true],
    [{ film: 'Acros' }, ['table', 'speeds'], false],
    [diluted, ['table', 'speeds', 'advice'], true],
    [{ compFactor: '1.1' }, ['table'], true],
    [{ stdTempC: '24' }, ['table'], true],
    [{ developerName: 'Rodinal' }, ['table', 'speeds', 'advice', 'minConcentrate'], false],
    [linked('My hc 110'), [], true],
    [linked('Brown bottle'), ['table', 'speeds', 'advice'], false],
    [{ ...linked('Rodinal'), ...diluted }, ['table', 'speeds', 'advice', 'minConcentrate'], false],
  ])('after %j is %j, as the editor says', (change, lost, keepsSources) => {
    expect(losses('tmax100-hc110', change)).toEqual(lost);
    const saved = submit(recipeForm(context(), builtIn('tmax100-hc110')), change).data!;
    expect({
      table: saved.table === null,
      speeds: saved.speeds.length === 0,
      advice: saved.advice.length === 0,
      minConcentrate: saved.minConcentrateMlPerRoll === null,
      sources: saved.sources.length === 0,
    }).toEqual({
      table: lost.includes('table'),
      speeds: lost.includes('speeds'),
      advice: lost.includes('advice'),
      minConcentrate: lost.includes('minConcentrate'),
      sources: !keepsSources,
    });
  });

  test('is nothing when Fomadon R09 is linked to the user’s Rodinal', () => {
    expect(losses('foma100-r09', linked('Rodinal'))).toEqual([]);
  });

  test('is the other speeds when the development is split in two', () => {
    const [first, ...rest] = hp5.text.steps;
    expect(losses('hp5-id11', { steps: [first!, { ...first!, id: 'more' }, ...rest] })).toEqual([
      'speeds',
    ]);
  });

  test('is the table’s agitation for the step whose own was edited, and no other', () => {
    const form = recipeForm(context(), builtIn('c41-cs41'));
    const [first, ...rest] = form.text.steps;
    const steps = [{ ...first!, agitation: { ...first!.agitation, forSec: '5' } }, ...rest];
    expect(losses('c41-cs41', { steps })).toEqual(['agitation']);
    expect(submit(form, { steps }).data?.table?.agitation?.stepIds).toEqual(['c41-cs41-2']);
  });
});

test.each([
  ['abcd', []],
  ['abdc', []],
  ['bacd', [1]],
  ['acbd', [1]],
  ['bcd', [1]],
])('b stays in a’s bath; in the order %s, the marks at %j clear', (order, parted) => {
  const steps = (ids: string) => [...ids].map((id) => ({ id, staysInBath: id === 'b' }));
  expect(partedFromBath(steps('abcd'), steps(order))).toEqual(parted);
});
