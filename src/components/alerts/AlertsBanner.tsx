import type { ReactElement } from 'react';

export function AlertsBanner(): ReactElement | null {
  return null;
}
