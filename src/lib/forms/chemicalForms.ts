import { z } from 'zod';

import { limits } from '../limits';
import { batchSchema, chemicalSchema, type Batch, type Chemical } from '../schema/chemical';
import {
  dateField,
  dateText,
  dilutionField,
  dilutionText,
  textField,
  volumeField,
  wholeField,
  type DateText,
  type DilutionText,
  type Form,
  type FormContext,
} from './fields';

interface ChemicalText extends Pick<Chemical, 'name' | 'type' | 'notes'> {
  readonly defaultDilution: DilutionText;
}

export function blankChemical(id: string): Chemical {
  return { id, name: '', type: 'developer', defaultDilution: { a: 1, b: 0 }, notes: '' };
}

export function chemicalForm(
  context: FormContext,
  chemical: Chemical,
): Form<ChemicalText, Chemical> {
  const { id, defaultDilution, ...words } = chemical;
  return {
    text: { ...words, defaultDilution: dilutionText(context, defaultDilution) },
    schema: z
      .object({
        name: textField(context, 'required'),
        type: chemicalSchema.shape.type,
        defaultDilution: dilutionField(context),
        notes: textField(context, 'notes'),
      })
      .transform((read) => ({ id, ...read })),
  };
}

interface BatchText
  extends Record<'volumeMl' | 'capacityRolls' | 'rollsUsed', string>, Pick<Batch, 'reused'> {
  readonly mixedAt: DateText;
}

export function blankBatch(id: string, chemicalId: string, mixedAt: string): Batch {
  return {
    id,
    chemicalId,
    mixedAt,
    volumeMl: 1000,
    capacityRolls: null,
    rollsUsed: 0,
    reused: null,
    countedRunIds: [],
  };
}

export function batchForm(context: FormContext, batch: Batch): Form<BatchText, Batch> {
  return {
    text: {
      mixedAt: dateText(batch.mixedAt),
      volumeMl: context.format.volumeNumber(batch.volumeMl),
      capacityRolls: String(batch.capacityRolls ?? ''),
      rollsUsed: String(batch.rollsUsed),
      reused: batch.reused,
    },
    schema: z
      .object({
        mixedAt: dateField(context, batch.mixedAt),
        volumeMl: volumeField(context, batch.volumeMl),
        capacityRolls: wholeField(context, limits.batchCapacity, null),
        rollsUsed: wholeField(context, limits.batchRolls, 0),
        reused: batchSchema.shape.reused,
      })
      .transform((read) => ({ ...batch, ...read })),
  };
}
