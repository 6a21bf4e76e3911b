import type { TFunction } from 'i18next';

import { isExhausted, type NamedBatch } from '../../lib/chemistry/batch';
import type { Format } from '../../lib/format';
import type { Batch } from '../../lib/schema/chemical';

export function batchName({ chemicalName, mixedAt }: NamedBatch, format: Format): string {
  return `${chemicalName} · ${format.date(Date.parse(mixedAt))}`;
}

/** Such as "1000 ml · Rolls: 2 of 2 · Exhausted". */
export function batchState(batch: Batch, t: TFunction, format: Format): string {
  const { volumeMl, rollsUsed: used, capacityRolls: capacity } = batch;
  return [
    format.volume(volumeMl),
    t(capacity === null ? 'batches.used' : 'batches.usedOf', { used, capacity }),
    ...(isExhausted(batch) ? [t('batches.exhausted')] : []),
  ].join(' · ');
}
