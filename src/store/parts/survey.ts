import { applyChanges, looseEnds, placeOf, type Change } from '../../lib/library/changes';
import { lostFrom } from '../../lib/library/recovery';
import { defaultSettings } from '../../lib/schema/settings';
import type { UserData } from '../../lib/schema/stored';
import type { SliceContext } from '../types';
import type { SpareCopy } from './spareCopy';

export interface Survey {
  /** As the store holds it. */
  readonly data: UserData;
  /** What would make the store whole. */
  readonly repairs: readonly Change[];
  /** Those of the repairs that put back something of which the store has no trace. */
  readonly traceless: ReadonlySet<Change>;
  /** How many things came back from the spare copy, and how many damaged ones did not. */
  readonly recovered: number;
  readonly unreadable: number;
  /** Whether the store has had a spare copy, and shows no damage. */
  readonly sound: boolean;
  /** False if the spare copy could not be read, and so may hold anything. */
  readonly spareSeen: boolean;
}

/** Settings are stored from the first launch on, so that their absence always means a loss. */
const STORE_SETTINGS: Change = { name: 'settings', to: {} };

/** Version 1 did not store settings that had never been changed. */
const isDefault = (change: Change): boolean =>
  change.name === 'settings' && JSON.stringify(change.to) === JSON.stringify(defaultSettings);

/** Reads both copies of the records, and works out what the store lacks. It writes nothing. */
export async function survey({ services, log }: SliceContext, spare: SpareCopy): Promise<Survey> {
  // In this order, a deletion that another browser tab is making shows in the flag or in the copy.
  const found = await services.repository.readAll(log.failure('reading a record'));
  const deletionUnseen = await services.repository.flag('deleted');
  const sound = deletionUnseen !== null && found.damaged.length === 0 && found.settings !== null;
  const copy = await spare.read().catch((error: unknown) => {
    // A sound store is no less usable for it.
    if (!sound) throw error;
    log.failure('reading the spare copy')(error);
    return undefined;
  });

  const data = { settings: found.settings ?? defaultSettings, library: found.library };
  const lost = copy ? lostFrom(copy, found, deletionUnseen === true, spare.onFault) : [];
  const damaged = found.settingsDamaged ? [...found.damaged, STORE_SETTINGS] : found.damaged;
  const [lostPlaces, damagedPlaces] = [new Set(lost.map(placeOf)), new Set(damaged.map(placeOf))];
  const beyondRepair = damaged.filter((change) => !lostPlaces.has(placeOf(change)));
  // A chemical that is absent now was deleted, and its deletion may have been cut short.
  const unfinished =
    deletionUnseen && beyondRepair.length === 0 ? looseEnds(applyChanges(data, lost).library) : [];

  return {
    data,
    repairs: [...lost, ...beyondRepair, ...unfinished, ...(found.settings ? [] : [STORE_SETTINGS])],
    traceless: new Set(lost.filter((change) => !damagedPlaces.has(placeOf(change)))),
    recovered: lost.filter((change) => !isDefault(change)).length,
    unreadable: beyondRepair.length,
    sound,
    spareSeen: copy !== undefined,
  };
}
