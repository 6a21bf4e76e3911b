import type { SliceContext } from './types';

export type ScanSlice = object;

export function createScanSlice(_context: SliceContext): ScanSlice {
  return {};
}
