import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApp } from '../app/storeHooks';
import { space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

/** Offers the deleted photos back, on whichever screen the user has gone to. */
export function UndoDelete(): ReactElement | null {
  const { t } = useTranslation();
  const count = useApp((state) => state.justDeleted.length);
  const undoDelete = useApp((state) => state.undoDelete);
  const backgroundColor = useTheme().colours.surface;
  return count === 0 ? null : (
    <Row style={[styles.bar, { backgroundColor }]}>
      <Text live style={{ flex: 1 }}>
        {t('photos.deleted', { count })}
      </Text>
      <Button label={t('common.undo')} onPress={() => void undoDelete()} testID="photos-undo" />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
