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

export interface FormatOptions extends Pick<Settings, 'language' | 'tempScale' | 'volumeUnit'> {
  readonly uses24HourClock: boolean;
}

/** Writes stored values in the user's language and units. */
export interface Format {
  /** At most `digits` decimals, and at least `least`. Never grouped, so that it can be typed back. */
  number(value: number, digits: number, least?: number): string;
  temperature(tempC: number): string;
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
  const degrees = (amount: number, scale: TempScale): string => `${number(amount, 2)} °${scale}`;
  const measure = (amount: number): string =>
    `${number(amount, 1, volumeUnit === 'oz' ? 1 : 0)} ${volumeUnit}`;
  const temperatureNumber = (tempC: number): string => number(toScale(tempC, tempScale), 1);

  return {
    number,
    degrees,
    measure,
    temperatureNumber,
    temperature: (tempC) => `${temperatureNumber(tempC)} °${tempScale}`,
    volume: (ml) => measure(toUnit(ml, volumeUnit)),
    volumeNumber: (ml) => number(toUnit(ml, volumeUnit), 1),
    volumeRange: ({ min, max }) => ({
      min: measure(Math.ceil(toUnit(min, volumeUnit) * 10) / 10),
      max: measure(Math.floor(toUnit(max, volumeUnit) * 10) / 10),
    }),
    factor: (value) => number(value, 3, 2),
    dilution: ({ a, b }) => `${number(a, 3)}+${number(b, 3)}`,
    time: (at) => formatDate(at, uses24HourClock ? 'HH:mm' : 'p', { locale }),
    date: (at) => formatDate(at, 'PP', { locale }),
  };
}
