import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { useBackButton } from '../ui/useBackButton';

/** Covers the lower part of the camera, so that a change of exposure can be watched. */
export function SettingsSheet({
  children,
  onClose,
}: {
  children: ReactNode;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  useBackButton(onClose);
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <BottomSheet
        snapPoints={['65%']}
        enableDynamicSizing={false}
        animateOnMount={false}
        // Dragging the content would fight with its sliders.
        enableContentPanningGesture={false}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        style={{ backgroundColor: colours.surface }}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="heading" style={{ flex: 1 }}>
            {t('scan.settings')}
          </Text>
          <Button label={t('common.done')} onPress={onClose} testID="scan-settings-done" />
        </Row>
        <BottomSheetScrollView contentContainerStyle={styles.content}>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: 0 },
});
