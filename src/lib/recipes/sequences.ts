import type { TFunction } from 'i18next';

import type { en } from '../locales/en';
import type { Agitation, Step } from '../schema/recipe';

export interface BuiltInStep extends Omit<Step, 'id' | 'name'> {
  readonly name: keyof typeof en.recipe.stepNames;
}

export function agitate(initialSec: number, everySec = 0, forSec = 0): Agitation {
  return { initialSec, everySec, forSec };
}

function step(
  kind: Step['kind'],
  name: BuiltInStep['name'],
  durationSec: number,
  agitation: Agitation | null = null,
): BuiltInStep {
  return { kind, name, durationSec, agitation, staysInBath: false };
}

/** The steps for the recipe with this id, named in the user's language. */
export function namedSteps(steps: readonly BuiltInStep[], recipeId: string, t: TFunction): Step[] {
  return steps.map((each, index) => ({
    ...each,
    id: `${recipeId}-${index + 1}`,
    name: t(`recipe.stepNames.${each.name}`),
  }));
}

export function ilfordSteps(developerSec: number, fixerSec: number): BuiltInStep[] {
  return [
    step('developer', 'developer', developerSec, agitate(10, 60, 10)),
    step('stop', 'stopBath', 30, agitate(10)),
    step('fixer', 'rapidFixer', fixerSec, agitate(10, 60, 10)),
    step('wash', 'wash', 600),
    step('other', 'wettingAgent', 30),
  ];
}

export function kodakSteps(developerSec: number, fixerSec: number): BuiltInStep[] {
  return [
    step('developer', 'developer', developerSec, agitate(5, 30, 5)),
    step('stop', 'stopBath', 30, agitate(30)),
    step('fixer', 'rapidFixer', fixerSec, agitate(30, 30, 5)),
    step('wash', 'wash', 1200),
    step('other', 'wettingAgent', 30, agitate(5)),
  ];
}

export function fomaSteps(developerSec: number): BuiltInStep[] {
  return [
    step('developer', 'developer', developerSec, agitate(30, 60, 10)),
    step('stop', 'stopBath', 30, agitate(10)),
    step('fixer', 'rapidFixer', 240, agitate(30, 60, 10)),
    step('wash', 'wash', 900),
    step('other', 'wettingAgent', 30),
  ];
}

export const cs41Steps: BuiltInStep[] = [
  step('developer', 'colourDeveloper', 210, agitate(10, 30, 10)),
  step('fixer', 'blix', 480, agitate(10, 30, 10)),
  step('wash', 'wash', 180),
  step('other', 'stabiliser', 60, agitate(15)),
];

export const flexicolorSteps: BuiltInStep[] = [
  step('developer', 'colourDeveloper', 195, agitate(30, 15, 2)),
  step('other', 'bleach', 390, agitate(30, 30, 5)),
  step('wash', 'wash', 195),
  step('fixer', 'fixer', 390, agitate(30, 30, 5)),
  step('wash', 'wash', 195),
  step('other', 'finalRinse', 90, agitate(15)),
];
