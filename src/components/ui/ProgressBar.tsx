import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { Column } from './layout';
import { Text } from './Text';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  const { colours } = useTheme();
  return (
    <Column
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
    >
      <Text variant="small">{label}</Text>
      <View style={{ backgroundColor: colours.line }}>
        <View style={{ height: 6, width: `${percent}%`, backgroundColor: colours.accent }} />
      </View>
    </Column>
  );
}
