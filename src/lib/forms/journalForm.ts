import { z } from 'zod';

import type { NamedBatch } from '../chemistry/batch';
import type { JournalEntry } from '../schema/journal';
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

export function newEntry(id: string, date: string): JournalEntry {
  return {
    id,
    runId: null,
    recipeId: null,
    date,
    film: '',
    developerName: '',
    actualTempC: 20,
    batch: null,
    development: null,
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
