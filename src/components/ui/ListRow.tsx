import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  readonly title: string;
  readonly detail?: string;
  /** A further line under the detail. */
  readonly note?: string;
  /** A figure at the row's end, and a small line under it. */
  readonly figure?: string;
  readonly figureDetail?: string;
  readonly onPress: () => void;
  readonly testID?: string;
}

export function ListRow(props: Props): ReactElement {
  const { title, detail, note, figure, figureDetail } = props;
  return (
    <Touchable
      label={[title, detail, note, figure, figureDetail].filter(Boolean).join(', ')}
      onPress={props.onPress}
      testID={props.testID}
      style={[styles.row, { borderColor: useTheme().colours.line }]}
    >
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {[detail, note].filter(Boolean).map((line, index) => (
          <Text key={index} variant="small" tone="muted" numberOfLines={2}>
            {line}
          </Text>
        ))}
      </View>
      {figure === undefined ? (
        <Icon icon={ChevronRight} tone="muted" />
      ) : (
        <View style={styles.figure}>
          <Text variant="figure">{figure}</Text>
          {figureDetail !== undefined && (
            <Text variant="tiny" tone="muted">
              {figureDetail}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
  words: { flex: 1 },
  figure: { alignItems: 'flex-end' },
});
