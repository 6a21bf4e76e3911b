import type { TFunction } from 'i18next';

import { formatDuration } from '../format';

/** A time that has passed, in units that can be taken in at a glance. */
export function spanText(sec: number, t: TFunction): string {
  const [minutes, hours] = [Math.floor(sec / 60), Math.floor(sec / 3600)];
  if (hours === 0) return formatDuration(sec);
  return hours < 48
    ? t('timer.span.hours', { hours, minutes: minutes % 60 })
    : t('timer.span.days', { days: Math.floor(hours / 24), hours: hours % 24 });
}
