import type { TFunction } from 'i18next';

import type { Format } from '../format';
import { limits, type Range } from '../limits';
import type { TemperatureProblem } from './temperature';
import type { VolumeProblem } from './volume';

export function temperatureMessage(
  problem: TemperatureProblem,
  t: TFunction,
  format: Format,
): string {
  return t(`input.temperature.${problem}`, {
    example: format.temperatureNumber(20.5),
    min: format.temperature(limits.tempC.min),
    max: format.temperature(limits.tempC.max),
  });
}

export function volumeMessage(
  problem: VolumeProblem,
  rangeMl: Range,
  t: TFunction,
  format: Format,
): string {
  return t(`input.volume.${problem}`, {
    example: format.volumeNumber(500),
    ...format.volumeRange(rangeMl),
  });
}
