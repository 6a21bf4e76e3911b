import { isAfter } from 'date-fns/isAfter';
import { isExists } from 'date-fns/isExists';
import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Format } from '../format';
import { temperatureMessage, volumeMessage } from '../input/messages';
import { likelierReading, readTemperature } from '../input/temperature';
import {
  amountWithin,
  hasUnit,
  isSeveralNumbers,
  readQuantity,
  readWholeNumber,
  type Typed,
} from '../input/typed';
import { readVolume } from '../input/volume';
import { limits, type Range } from '../limits';
import type { Dilution } from '../schema/fields';
import type { Settings } from '../schema/settings';

export interface FormContext {
  readonly t: TFunction;
  readonly format: Format;
  readonly settings: Settings;
  readonly now: () => string;
}

/** A form: its text to begin with, and the rules that turn that text into a record. */
export interface Form<Text, Value> {
  readonly text: Text;
  readonly schema: z.ZodType<Value, Text>;
}

type Field<Value, Text = string> = z.ZodType<Value, Text>;

/** A field whose reader gives the message to show as its problem. */
export function field<Text, Value>(
  read: (text: Text) => Typed<NoInfer<Value>, string>,
): Field<Value, Text> {
  return z.custom<Text>().transform((text, context) => {
    const result = read(text);
    if (result.problem === undefined) return result.value as Value;
    context.addIssue({ code: 'custom', message: result.problem });
    return z.NEVER;
  });
}

export function textField(
  { t }: FormContext,
  kind: 'required' | 'optional' | 'notes',
): Field<string> {
  const max = kind === 'notes' ? limits.notesLength : limits.nameLength;
  return field((text: string) => {
    const value = text.trim();
    if (value.length > max) return { problem: t('form.tooLong', { max, length: value.length }) };
    return value === '' && kind === 'required' ? { problem: t('form.required') } : { value };
  });
}

/** A whole number, or `blank` if the box is empty. */
export function wholeField<Blank>(
  { t }: FormContext,
  range: Range,
  blank: Blank,
): Field<number | Blank> {
  return field<string, number | Blank>((text) => {
    const { value, problem } = readWholeNumber(text, range);
    if (problem === 'blank') return { value: blank };
    return problem ? { problem: t('input.wholeNumber', { ...range }) } : { value };
  });
}

/** Keeps three decimals. */
function readDecimal(
  { t, format }: FormContext,
  text: string,
  range: Range,
): Typed<number, string> {
  const quantity = readQuantity(text).value;
  const read = quantity?.unit === '' ? amountWithin(quantity, range) : undefined;
  if (read?.value !== undefined) return { value: Math.round(read.value * 1000) / 1000 };
  const bounds = { min: format.number(range.min, 3), max: format.number(range.max, 3) };
  return {
    problem: read?.problem === 'ambiguous' ? t('input.volume.ambiguous') : t('form.number', bounds),
  };
}

export function decimalField(context: FormContext, range: Range): Field<number> {
  return field((text: string) => readDecimal(context, text, range));
}

/** Null if the box is empty. It may be typed with its sign. */
export function percentField(context: FormContext, range: Range): Field<number | null> {
  return field<string, number | null>((text) =>
    text.trim() === ''
      ? { value: null }
      : readDecimal(context, text.replace(/[%％]\s*$/, ''), range),
  );
}

/** Left as it was shown, it gives back `stored` exactly, whatever the scale. */
export function temperatureField(
  { t, format, settings }: FormContext,
  stored: number,
): Field<number> {
  return field((text: string) => {
    if (text === format.temperatureNumber(stored)) return { value: stored };
    const { value, problem } = readTemperature(text, settings.tempScale);
    if (problem) return { problem: temperatureMessage(problem, t, format) };
    return likelierReading(text, settings.tempScale) && !hasUnit(text)
      ? { problem: t('input.temperature.unlikely', { temperature: format.temperature(value) }) }
      : { value };
  });
}

/** Left as it was shown, it gives back `stored` exactly, whatever the unit. */
export function volumeField({ t, format, settings }: FormContext, stored: number): Field<number> {
  return field((text: string) => {
    if (text === format.volumeNumber(stored)) return { value: stored };
    const { value, problem } = readVolume(text, settings.volumeUnit, limits.batchMl);
    return problem ? { problem: volumeMessage(problem, limits.batchMl, t, format) } : { value };
  });
}

/** `a2` is empty unless there is a second concentrate. */
export type DilutionText = Readonly<Record<keyof Dilution, string>>;

export function dilutionText({ format }: FormContext, { a, a2, b }: Dilution): DilutionText {
  return { a: format.number(a, 3), a2: a2 ? format.number(a2, 3) : '', b: format.number(b, 3) };
}

export function dilutionField(context: FormContext): Field<Dilution, DilutionText> {
  const { dilutionConcentrate: concentrate, dilutionWater: water } = limits;
  const parts = (text: string, range: Range): Typed<number, string> =>
    isSeveralNumbers(text)
      ? { problem: context.t('form.oneNumberEach') }
      : readDecimal(context, text, range);
  return z
    .object({
      a: field<string, number>((text) => parts(text, concentrate)),
      a2: field<string, number>((text) =>
        /^\s*0?\s*$/.test(text) ? { value: 0 } : parts(text, concentrate),
      ),
      b: field<string, number>((text) => parts(text, water)),
    })
    .transform(({ a, a2, b }) => (a2 > 0 ? { a, a2, b } : { a, b }));
}

/** Three boxes, because "1/2/27" is a different day in different places. */
export interface DateText {
  readonly day: string;
  readonly month: string;
  readonly year: string;
}

export function dateText(instant: string): DateText {
  const date = new Date(instant);
  return {
    day: `${date.getDate()}`,
    month: `${date.getMonth() + 1}`,
    year: `${date.getFullYear()}`,
  };
}

/** A day up to today in the user's time zone, at the time of day that `stored` has. */
export function dateField({ t, now }: FormContext, stored: string): Field<string, DateText> {
  return field((text: DateText) => {
    const day = readWholeNumber(text.day, { min: 1, max: 31 }).value;
    const month = readWholeNumber(text.month, { min: 1, max: 12 }).value;
    const year = readWholeNumber(text.year, limits.year).value;
    if (!year) return { problem: t('form.year') };
    if (!day || !month || !isExists(year, month - 1, day)) return { problem: t('form.date') };
    const midnight = new Date(year, month - 1, day);
    if (isSameDay(stored, midnight)) return { value: stored };
    if (isAfter(midnight, now())) return { problem: t('form.future') };
    const date = new Date(stored);
    date.setFullYear(year, month - 1, day);
    return { value: date.toISOString() };
  });
}
