import type { ReactElement } from 'react';

import type { SectionProps } from './sectionProps';

export function BatchSection(_props: SectionProps): ReactElement | null {
  return null;
}
