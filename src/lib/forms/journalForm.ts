import { z } from 'zod';

import type { NamedBatch } from '../chemistry/batch';
import type { JournalEntry } from '../schema/journal';
import type { Run } from '../schema/run';
import {
  dateField,
  dateText,
  temperatureField,
  textField,
  type DateText,
  type Form,
  type FormContext,
} from './fields';

interface JournalText extends Omit<
  JournalEntry,
  'id' | 'runId' | 'development' | 'date' | 'actualTempC'
> {
  readonly date: DateText;
  readonly actualTempC: string;
}

/** A new entry, filled in from the run if there is one. */
export function newEntry(
  id: string,
  now: string,
  batches: readonly NamedBatch[],
  run?: Run,
): JournalEntry {
  return {
    id,
    runId: run?.id ?? null,
    recipeId: run?.recipeId ?? null,
    date: run ? new Date(run.startedAt).toISOString() : now,
    film: run?.film ?? '',
    developerName: run?.developerName ?? '',
    actualTempC: run?.actualTempC ?? 20,
    batch: batches.find((batch) => batch.id === run?.batchId) ?? null,
    development: run?.development ?? null,
    notes: '',
    rating: null,
  };
}

export function journalForm(
  context: FormContext,
  entry: JournalEntry,
): Form<JournalText, JournalEntry> {
  const { id, runId, development, date, actualTempC, ...rest } = entry;
  return {
    text: {
      ...rest,
      date: dateText(date),
      actualTempC: context.format.temperatureNumber(actualTempC),
    },
    schema: z
      .object({
        recipeId: z.string().nullable(),
        film: textField(context, 'required'),
        developerName: textField(context, 'optional'),
        date: dateField(context, date),
        actualTempC: temperatureField(context, actualTempC),
        batch: z.custom<NamedBatch | null>(),
        rating: z.number().nullable(),
        notes: textField(context, 'notes'),
      })
      .transform((read) => ({ id, runId, development, ...read })),
  };
}
