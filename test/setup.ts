import { createFormat, formatDuration } from '../src/lib/format';
import { blankBatch, blankChemical } from '../src/lib/forms/chemicalForms';
import type { Batch, Chemical } from '../src/lib/schema/chemical';
import type { Recipe } from '../src/lib/schema/recipe';
import { defaultSettings, type Settings } from '../src/lib/schema/settings';
import { emptyLibrary, type UserData } from '../src/lib/schema/stored';
import { firstDraft, readSetup, type Setup, type SetupDraft } from '../src/lib/setup';
import { builtIn } from './fixtures';

export const formatFor = (change: Partial<Settings> = {}) =>
  createFormat({ ...defaultSettings, ...change, uses24HourClock: true });

/** Run setup for a recipe, or the built-in one with this id, after the user has typed `draft`. */
export function setUp(
  which: Recipe | string,
  draft: Partial<SetupDraft> = {},
  { settings = defaultSettings, library = emptyLibrary }: Partial<UserData> = {},
) {
  const recipe = typeof which === 'string' ? builtIn(which) : which;
  return readSetup(recipe, { ...firstDraft(recipe, settings), ...draft }, { settings, library });
}

export const stepsOf = (setup: Setup) => setup.plan.value!.stepsSnapshot;
export const timesOf = (setup: Setup) =>
  stepsOf(setup).map(({ durationSec }) => formatDuration(durationSec));

/** A library with one chemical, and a litre of it with the id "batch". */
export const withBatch = (change: Partial<Batch>, type: Chemical['type'] = 'developer') => ({
  library: {
    ...emptyLibrary,
    chemicals: [{ ...blankChemical('chemical'), name: 'Stock', type }],
    batches: [{ ...blankBatch('batch', 'chemical', '2027-01-01T12:00:00.000Z'), ...change }],
  },
});
