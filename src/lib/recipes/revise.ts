import { isCompensated } from '../chemistry/compensation';
import { isSameDilution } from '../chemistry/dilution';
import type { Agitation, Recipe, Step } from '../schema/recipe';
import { searchKey } from '../search';

/** The built-in recipes' developers, as the search key of anyone's name for them holds them. */
const PRODUCTS = [
  /id11/,
  /ddx/,
  /ilfosol/,
  /d76/,
  /hc110/,
  /xtol/,
  /r09|rodinal|adonal/,
  /cs41/,
  /flexicolor/,
];

/** A link to the user's own bottle of the same product changes only its name. */
function isSameDeveloper(before: Recipe, { developerName, chemicalId }: Recipe): boolean {
  const keys = [before.developerName, developerName].map(searchKey);
  return (
    developerName === before.developerName ||
    (chemicalId !== null && PRODUCTS.some((product) => keys.every((key) => product.test(key))))
  );
}

function isSameAgitation(one?: Agitation | null, other?: Agitation | null): boolean {
  return (['initialSec', 'everySec', 'forSec'] as const).every(
    (key) => one?.[key] === other?.[key],
  );
}

/** The table, giving agitation only to the steps whose own has not been edited. */
function tableFor({ table, steps }: Recipe, edited: Recipe): Recipe['table'] {
  if (!table?.agitation) return table;
  const stepIds = table.agitation.stepIds.filter((id) => {
    const [was, is] = [steps, edited.steps].map((list) => list.find((step) => step.id === id));
    return is && isSameAgitation(was?.agitation, is.agitation);
  });
  return { ...table, agitation: stepIds.length > 0 ? { ...table.agitation, stepIds } : undefined };
}

/** An edited recipe, without whatever the maker said that no longer applies to it. */
export function revise(before: Recipe, edited: Recipe): Recipe {
  const developer = isSameDeveloper(before, edited);
  const dilution = isSameDilution(before.dilution, edited.dilution);
  const film = before.film === edited.film;
  const times = film && developer && dilution;
  const curve = before.compFactor === edited.compFactor && before.stdTempC === edited.stdTempC;
  // A linked chemical may be the same product by any name, and a needless warning spoils no film.
  const maybeDeveloper = developer || (edited.chemicalId !== null && dilution);
  return {
    ...edited,
    table: times && curve ? tableFor(before, edited) : null,
    // Each is the whole development, so it cannot stand for one of two developer steps.
    speeds: times && edited.steps.filter(isCompensated).length === 1 ? before.speeds : [],
    advice: developer && dilution ? before.advice : [],
    minConcentrateMlPerRoll: maybeDeveloper ? before.minConcentrateMlPerRoll : null,
    sources: film && developer ? before.sources : [],
  };
}

const amountOf = {
  table: ({ table }) => Number(table !== null),
  agitation: ({ table }) => table?.agitation?.stepIds.length ?? 0,
  speeds: ({ speeds }) => speeds.length,
  advice: ({ advice }) => advice.length,
  minConcentrate: ({ minConcentrateMlPerRoll }) => minConcentrateMlPerRoll ?? 0,
} satisfies Record<string, (recipe: Recipe) => number>;

export type Loss = keyof typeof amountOf;

/** What an edit would cost the recipe. */
export function lossesOf(before: Recipe, edited: Recipe): Loss[] {
  const after = revise(before, edited);
  return (Object.keys(amountOf) as Loss[]).filter(
    (loss) => amountOf[loss](after) < amountOf[loss](before),
  );
}

/** The steps that now follow a different one, and so can no longer stay in its bath. */
export function partedFromBath(
  before: readonly Pick<Step, 'id' | 'staysInBath'>[],
  after: readonly Pick<Step, 'id'>[],
): number[] {
  const previous = new Map(after.map(({ id }, index) => [id, after[index - 1]?.id]));
  return before.flatMap(({ id, staysInBath }, index) =>
    staysInBath && previous.get(id) !== before[index - 1]?.id ? [index] : [],
  );
}
