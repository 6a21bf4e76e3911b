import { useState } from 'react';

import type { CollectionName, Records } from '../../lib/schema/stored';
import { useAppStore } from '../app/storeHooks';

/** The record as it was when its editor opened: the stored one with this id, or else a new one. */
export function useEditedRecord<Name extends CollectionName>(
  name: Name,
  id: string | undefined,
  create: (id: string, now: string) => Records[Name],
): { record: Records[Name]; stored: boolean } {
  const store = useAppStore();
  const [edited] = useState(() => {
    const { library, stamp } = store.getState();
    const found = library[name].find((record) => record.id === id);
    const fresh = stamp();
    return { record: found ?? create(fresh.id, fresh.now), stored: found !== undefined };
  });
  return edited;
}
