import type { SliceContext } from './types';

export type BackupSlice = object;

export function createBackupSlice(_context: SliceContext): BackupSlice {
  return {};
}
