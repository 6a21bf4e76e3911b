import { z } from 'zod';

import { SCHEMA_VERSION } from '../../lib/schema/stored';
import { requireVersion } from '../../lib/schema/upgrade';
import type { GuardedStore } from './guardedStore';

/** Names the format and the generation whose keys are live, so that one write can switch them all. */
const ROOT_KEY = 'film:root';
const rootSchema = z.object({ schemaVersion: z.int(), generation: z.int().positive() });

export interface Root {
  /** Null on a first launch, and in a store that was emptied or whose root is damaged. */
  readonly schemaVersion: number | null;
  readonly generation: number;
}

export const keyIn = (generation: number, ...path: string[]): string =>
  ['film', generation, ...path].join(':');

/** NaN for a key that belongs to no generation. */
export const generationOf = (key: string): number => Number(/^film:(\d+):/.exec(key)?.[1]);

/** A restore writes its settings last, so the newest generation that has any is complete. */
function likeliestGeneration(keys: readonly string[]): number {
  const found = [...new Set(keys.map(generationOf))].filter(Boolean).sort((a, b) => a - b);
  const complete = found.filter((generation) => keys.includes(keyIn(generation, 'settings')));
  return complete.at(-1) ?? found[0] ?? 1;
}

/** Throws a `Refusal` if the data is in a version that this app cannot read, and so must not touch. */
export async function readRoot(store: GuardedStore): Promise<Root> {
  const [entry] = await store.read([ROOT_KEY], (json) => json);
  const json: unknown = entry && !entry.damaged ? entry.value : null;
  // Another version's root may hold other things, so its version is judged by itself.
  const version = rootSchema.pick({ schemaVersion: true }).safeParse(json).data?.schemaVersion;
  if (version !== undefined) requireVersion(version);
  return (
    rootSchema.safeParse(json).data ?? {
      schemaVersion: null,
      generation: likeliestGeneration(await store.keys()),
    }
  );
}

export function writeRoot(store: GuardedStore, generation: number): Promise<void> {
  return store.write(ROOT_KEY, { schemaVersion: SCHEMA_VERSION, generation });
}
