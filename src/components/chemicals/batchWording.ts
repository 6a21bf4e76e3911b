import type { TFunction } from 'i18next';

import { isExhausted, type NamedBatch } from '../../lib/chemistry/batch';
import { plainSpaces, type Format } from '../../lib/format';
import type { Batch } from '../../lib/schema/chemical';

/** The day it was mixed, and its number if that day had several. */
export function batchDay({ mixedAt, number }: NamedBatch, format: Format): string {
  return format.date(Date.parse(mixedAt)) + (number ? ` (${number})` : '');
}

export function batchName(batch: NamedBatch, format: Format): string {
  return `${batch.chemicalName} · ${batchDay(batch, format)}`;
}

/** Such as "1000 ml · Rolls: 2 of 2 · Exhausted". */
export function batchState(batch: Batch, t: TFunction, format: Format): string {
  const { volumeMl, rollsUsed: used, capacityRolls: capacity } = batch;
  return [
    plainSpaces(format.volume(volumeMl)),
    t(capacity === null ? 'batches.used' : 'batches.usedOf', { used, capacity }),
    ...(isExhausted(batch) ? [t('batches.exhausted')] : []),
  ].join(' · ');
}

/** Each batch's state, by its id. */
export function batchStates(
  batches: readonly Batch[],
  t: TFunction,
  format: Format,
): Map<string, string> {
  return new Map(batches.map((batch) => [batch.id, batchState(batch, t, format)]));
}
