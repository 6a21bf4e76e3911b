import type { ReactElement } from 'react';

import { space } from '../theme/metrics';
import { Text } from './Text';

interface Props {
  /** Says what is missing and what to do next. */
  readonly children: string;
  readonly testID?: string;
}

export function EmptyState({ children, testID }: Props): ReactElement {
  return (
    <Text tone="muted" centred testID={testID} style={{ padding: space.xl }}>
      {children}
    </Text>
  );
}
