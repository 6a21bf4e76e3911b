import { format as formatDate } from 'date-fns/format';

import type { Range } from './limits';
import { dateLocales } from './locales/dates';
import type { Dilution } from './schema/fields';
import type { Settings, TempScale } from './schema/settings';
import type { Countdown } from './timer/describe';
import { toScale, toUnit } from './units';

/** m:ss with as many minutes as it takes. */
export function formatDuration(sec: number): string {
  return `${Math.floor(sec / 60)}:${String(sec % 60).padStart(2, '0')}`;
}

/** The countdown as shown: overtime has a plus sign. */
export function formatCountdown({ sec, overtime }: Countdown): string {
  return `${overtime ? '+' : ''}${formatDuration(sec)}`;
}

/** Keeps a number on the same line as its unit. */
const NO_BREAK = '\u00a0';

/** Any further difference is dust from converting units. */
const MOST_DECIMALS = 10;

/** For a figure that stands alone, where no line can break. */
export function plainSpaces(text: string): string {
  return text.replaceAll(NO_BREAK, ' ');
}

export interface FormatOptions extends Pick<Settings, 'language' | 'tempScale' | 'volumeUnit'> {
  readonly uses24HourClock: boolean;
}

/** Writes stored values in the user's language and units. */
export interface Format {
  /** At most `digits` decimals, and at least `least`. Never grouped, so that it can be typed back. */
  number(value: number, digits: number, least?: number): string;
  temperature(tempC: number): string;
  /** Writes any of these with as many decimals as it takes for no two to look alike. */
  temperatureAmong(tempsC: readonly number[]): (tempC: number) => string;
  /** Without the unit, for a field. */
  temperatureNumber(tempC: number): string;
  /** A number that is already in `scale`. */
  degrees(amount: number, scale: TempScale): string;
  volume(ml: number): string;
  /** Without the unit, for a field. */
  volumeNumber(ml: number): string;
  /** The ends of a range, rounded inwards so that each can be typed and accepted. */
  volumeRange(rangeMl: Range): { min: string; max: string };
  /** A number that is already in the user's volume unit. */
  measure(amount: number): string;
  /** Small amounts are measured with a syringe, so they are given in ml whatever the unit. */
  exactMl(ml: number, digits: number, least?: number): string;
  percent(value: number): string;
  factor(value: number): string;
  dilution(dilution: Dilution): string;
  time(at: number): string;
  date(at: number): string;
}

export function createFormat(options: FormatOptions): Format {
  const { language, tempScale, volumeUnit, uses24HourClock } = options;
  const locale = dateLocales[language];
  const formatters = new Map<string, Intl.NumberFormat>();

  function number(value: number, digits: number, least = 0): string {
    const key = `${least}-${digits}`;
    const formatter =
      formatters.get(key) ??
      new Intl.NumberFormat(language, {
        minimumFractionDigits: least,
        maximumFractionDigits: digits,
        useGrouping: false,
      });
    formatters.set(key, formatter);
    return formatter.format(value);
  }
  const degrees = (amount: number, scale: TempScale): string =>
    `${number(amount, 2)}${NO_BREAK}°${scale}`;
  const measure = (amount: number): string =>
    `${number(amount, 1, volumeUnit === 'oz' ? 1 : 0)}${NO_BREAK}${volumeUnit}`;
  const temperatureNumber = (tempC: number): string => number(toScale(tempC, tempScale), 1);

  function temperatureAmong(tempsC: readonly number[]): (tempC: number) => string {
    const write = (digits: number) => (tempC: number) =>
      `${number(toScale(tempC, tempScale), digits)}${NO_BREAK}°${tempScale}`;
    const distinct = (digits: number): number => new Set(tempsC.map(write(digits))).size;
    let digits = 1;
    while (distinct(digits) < distinct(MOST_DECIMALS)) digits += 1;
    return write(digits);
  }

  return {
    number,
    degrees,
    measure,
    temperatureNumber,
    temperatureAmong,
    temperature: temperatureAmong([]),
    volume: (ml) => measure(toUnit(ml, volumeUnit)),
    volumeNumber: (ml) => number(toUnit(ml, volumeUnit), 1),
    volumeRange: ({ min, max }) => ({
      min: measure(Math.ceil(toUnit(min, volumeUnit) * 10) / 10),
      max: measure(Math.floor(toUnit(max, volumeUnit) * 10) / 10),
    }),
    exactMl: (ml, digits, least) => `${number(ml, digits, least)}${NO_BREAK}ml`,
    percent: (value) => `${number(value, 3)}${NO_BREAK}%`,
    factor: (value) => number(value, 3, 2),
    dilution: ({ a, a2, b }) =>
      [a, a2 ?? [], b]
        .flat()
        .map((parts) => number(parts, 3))
        .join('+'),
    time: (at) => formatDate(at, uses24HourClock ? 'HH:mm' : 'p', { locale }),
    date: (at) => formatDate(at, 'PP', { locale }),
  };
}
