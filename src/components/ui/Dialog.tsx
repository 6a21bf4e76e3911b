import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Button } from './Button';
import { Scroll } from './Scroll';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

export interface Question {
  readonly title: string;
  readonly body?: string;
  readonly confirm: string;
  /** Null for a note with one button. */
  readonly cancel?: string | null;
  readonly destructive?: boolean;
  /** The app raises it by itself, so it waits for any question that is open. */
  readonly unasked?: boolean;
  /** Withdraws the question once it no longer applies. That counts as no. */
  readonly signal?: AbortSignal;
}

interface Props extends Question {
  readonly onAnswer: (confirmed: boolean) => void;
}

/** Drawn in the app's own tree, since a system dialog cannot be made red. */
export function Dialog(props: Props): ReactElement {
  const { title, body, confirm, cancel, destructive, onAnswer } = props;
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const card = useRef<View>(null);
  useBackButton(() => onAnswer(false));
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS === 'web') card.current?.focus();
  }, []);

  return (
    <View style={[styles.layer, { paddingTop: top + space.md, paddingBottom: bottom + space.md }]}>
      <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colours.ground }]} />
      <View
        ref={card}
        role="alertdialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onAccessibilityEscape={() => onAnswer(false)}
        style={[styles.card, { backgroundColor: colours.surface, borderColor: colours.outline }]}
      >
        <Scroll contentContainerStyle={styles.words}>
          <Text live role="heading" variant="heading">
            {title}
          </Text>
          {body !== undefined && <Text>{body}</Text>}
        </Scroll>
        <Button
          kind={destructive ? 'danger' : 'primary'}
          label={confirm}
          onPress={() => onAnswer(true)}
          testID="dialog-confirm"
        />
        {cancel !== null && (
          <Button
            label={cancel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
            testID="dialog-cancel"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    // Low on the screen: under the thumb, with the countdown still showing above.
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
  },
  scrim: { opacity: 0.6 },
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radius,
    outlineWidth: 0,
  },
  words: { gap: space.sm },
});
