import { admit, isWithin, type Range } from '../limits';

/** A value read from a field, or the reason why there is none. */
export type Typed<Value, Problem extends string> =
  | { readonly value: Value; readonly problem?: undefined }
  | { readonly value?: undefined; readonly problem: Problem };

/** Longer than any number with its unit, so that a stray paste is refused unread. */
const LONGEST_NUMBER = 40;

/**
 * Makes full-width and upper-case characters plain, and drops spaces and degree signs. Between two
 * digits they leave a space, since "1 5" is not 15.
 */
function tidy(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/[\u200b-\u200f]/g, '')
    .replace(/[\s°]+/g, (gap, at: number, whole: string) =>
      /^\d\d$/.test(whole.charAt(at - 1) + whole.charAt(at + gap.length)) ? ' ' : '',
    )
    .replace(/[。٫]/g, '.')
    .replace(/[−–]/g, '-')
    .toLowerCase();
}

/** Whether the text is several numbers, as "1 5", "1:50" and "1+50" are. */
export function isSeveralNumbers(text: string): boolean {
  return text.length <= LONGEST_NUMBER && /\d[ :+/-]\d/.test(tidy(text));
}

/** Whether a unit has been typed, so that none need be shown beside the text. */
export function hasUnit(text: string): boolean {
  return /[a-z]/.test(tidy(text.slice(0, LONGEST_NUMBER)));
}

export interface Quantity {
  readonly amount: number;
  /** The other reading of "1,000" or "1.000", where the mark may set off thousands. */
  readonly asThousands: number | null;
  /** Whatever follows the number, in lower case and without spaces or degree signs. */
  readonly unit: string;
}

/** Reads a number written with a decimal comma or point, and the unit typed after it. */
export function readQuantity(text: string): Typed<Quantity, 'blank' | 'notANumber'> {
  if (text.trim() === '') return { problem: 'blank' };
  const match =
    text.length <= LONGEST_NUMBER && /^([+-]?(?:\d+[.,]?\d*|[.,]\d+))([a-z.]*)$/.exec(tidy(text));
  if (!match) return { problem: 'notANumber' };
  const [, digits = '', unit = ''] = match;
  return {
    value: {
      amount: Number(digits.replace(',', '.')),
      asThousands: /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)
        ? Number(digits.replace(/[.,]/, ''))
        : null,
      unit: unit.replaceAll('.', ''),
    },
  };
}

/** The quantity times `scale`. "1,000" is taken in whichever sense falls within the range. */
export function amountWithin(
  { amount, asThousands }: Quantity,
  range: Range,
  scale = 1,
): Typed<number, 'outOfRange' | 'ambiguous'> {
  const [value, other] = [amount, asThousands].flatMap((each) =>
    each === null ? [] : (admit(each * scale, range) ?? []),
  );
  if (value === undefined) return { problem: 'outOfRange' };
  return other === undefined ? { value } : { problem: 'ambiguous' };
}

export type WholeNumberProblem = 'blank' | 'notWhole' | 'outOfRange';

export function readWholeNumber(text: string, range: Range): Typed<number, WholeNumberProblem> {
  if (text.trim() === '') return { problem: 'blank' };
  if (text.length > LONGEST_NUMBER || !/^\d+$/.test(tidy(text))) return { problem: 'notWhole' };
  const value = Number(tidy(text));
  return isWithin(value, range) ? { value } : { problem: 'outOfRange' };
}
