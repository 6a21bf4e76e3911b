import { Refusal } from '../refusal';
import { batchFromV1 } from './chemical';
import type { Older } from './fields';
import { journalEntryFromV1 } from './journal';
import { photoFromV1 } from './photo';
import { recipeFromV1 } from './recipe';
import { runFromV1 } from './run';
import { settingsFromV1 } from './settings';
import { SCHEMA_VERSION, schemas, type Stored } from './stored';

type Migration = Partial<Record<keyof Stored, (old: Older) => Older>>;

/** By the version that each starts from. A kind of value that is not listed did not change. */
const migrations: Readonly<Record<number, Migration>> = {
  1: {
    settings: settingsFromV1,
    run: runFromV1,
    recipes: recipeFromV1,
    batches: batchFromV1,
    journal: journalEntryFromV1,
    photos: photoFromV1,
  },
};

/** Why data in this version cannot be read; null if it can. */
export function versionProblem(version: number): 'newer' | 'older' | null {
  if (version > SCHEMA_VERSION) return 'newer';
  return version === SCHEMA_VERSION || version in migrations ? null : 'older';
}

export function requireVersion(version: number): void {
  const problem = versionProblem(version);
  if (problem) throw new Refusal(`errors.${problem}Version`);
}

/**
 * Brings a value of the store, the spare copy or a backup up to date, and checks it. Throws if it
 * is faulty, or its version cannot be read.
 */
export function upgrade<Name extends keyof Stored>(
  name: Name,
  value: unknown,
  version: number,
): Stored[Name] {
  requireVersion(version);
  return version === SCHEMA_VERSION
    ? schemas[name].parse(value, { reportInput: true })
    : upgrade(name, migrations[version]?.[name]?.(Object(value) as Older) ?? value, version + 1);
}
