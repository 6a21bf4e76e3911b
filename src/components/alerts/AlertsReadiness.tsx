import type { ReactElement } from 'react';

export function AlertsReadiness(): ReactElement | null {
  return null;
}
