import type { Envelope } from '../backup/data';
import type { Settings } from '../schema/settings';
import { collectionNames, type Library } from '../schema/stored';
import { upgrade } from '../schema/upgrade';
import { placeOf, put, removal, type Change, type RecordChange } from './changes';

/** What the key-value store was found to hold. */
export interface Found {
  /** Null if there are none, or they cannot be read. */
  readonly settings: Settings | null;
  readonly library: Library;
  /** The records that are there but cannot be read, each as its removal. */
  readonly damaged: readonly RecordChange[];
  readonly settingsDamaged: boolean;
}

/**
 * The recovery rule: whatever the spare copy holds and the store lacks is lost, and goes back.
 * The one exception is while the user has made a deletion that the copy has not seen. Then a
 * record that is absent was deleted, and only one that is damaged is lost.
 *
 * It follows from what the two copies hold, so it is still owed after a kill or a failed write.
 */
export function lostFrom(
  spare: Envelope,
  found: Found,
  deletionUnseen: boolean,
  onFault: (error: unknown) => void,
): Change[] {
  const damaged = new Set(found.damaged.map(placeOf));
  const lost: Change[] = [];
  function salvage(read: () => Change): void {
    try {
      lost.push(read());
    } catch (error) {
      onFault(error);
    }
  }

  const version = spare.schemaVersion;
  if (!found.settings) {
    salvage(() => ({ name: 'settings', to: upgrade('settings', spare.settings, version) }));
  }
  for (const name of collectionNames) {
    const held = new Set(found.library[name].map(({ id }) => id));
    for (const record of spare[name]) {
      const id = String((Object(record) as { id?: unknown }).id);
      const isLost = deletionUnseen ? damaged.has(placeOf(removal(name, id))) : !held.has(id);
      if (isLost) salvage(() => put(name, upgrade(name, record, version)));
    }
  }
  return lost;
}
