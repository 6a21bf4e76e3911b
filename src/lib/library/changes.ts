import type { Settings } from '../schema/settings';
import {
  collectionNames,
  type CollectionName,
  type Library,
  type Records,
  type UserData,
} from '../schema/stored';

type AnyRecord = Records[CollectionName];

/** A record to store or, if null, to remove. */
export interface RecordChange {
  readonly name: CollectionName;
  readonly id: string;
  readonly record: AnyRecord | null;
}

export type Change = RecordChange | { readonly name: 'settings'; readonly to: Partial<Settings> };

export function put<Name extends CollectionName>(name: Name, record: Records[Name]): RecordChange {
  return { name, id: record.id, record };
}

export function removal(name: CollectionName, id: string): RecordChange {
  return { name, id, record: null };
}

export function isRemoval(change: Change): boolean {
  return change.name !== 'settings' && change.record === null;
}

/** Names what is changed: the settings, or one record. */
export function placeOf(change: Change): string {
  return change.name === 'settings' ? change.name : `${change.name}:${change.id}`;
}

/** The data after the changes. What they leave alone stays the same object. */
export function applyChanges(data: UserData, changes: readonly Change[]): UserData {
  let { settings, library } = data;
  for (const change of changes) {
    if (change.name === 'settings') settings = { ...settings, ...change.to };
  }
  for (const name of collectionNames) {
    const own = changes.filter((change): change is RecordChange => change.name === name);
    if (own.length === 0) continue;
    const records = new Map<string, AnyRecord>(library[name].map((each) => [each.id, each]));
    for (const { id, record } of own) {
      if (record) records.set(id, record);
      else records.delete(id);
    }
    library = { ...library, [name]: [...records.values()] };
  }
  return { settings, library };
}

/** What must follow a chemical's deletion: its batches go, and its recipes keep only its name. */
export function looseEnds(
  { chemicals, batches, recipes }: Library,
  onlyOf?: string,
): RecordChange[] {
  const kept = new Set(chemicals.map(({ id }) => id));
  const isLoose = ({ chemicalId }: { chemicalId: string | null }): boolean =>
    chemicalId !== null && !kept.has(chemicalId) && chemicalId === (onlyOf ?? chemicalId);
  return [
    ...batches.filter(isLoose).map(({ id }) => removal('batches', id)),
    ...recipes.filter(isLoose).map((recipe) => put('recipes', { ...recipe, chemicalId: null })),
  ];
}
