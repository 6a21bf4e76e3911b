import type { SliceContext } from './types';

export type AlertsSlice = object;

export function createAlertsSlice(_context: SliceContext): AlertsSlice {
  return {};
}
