import type { SliceContext } from './types';

export type RecordsSlice = object;

export function createRecordsSlice(_context: SliceContext): RecordsSlice {
  return {};
}
