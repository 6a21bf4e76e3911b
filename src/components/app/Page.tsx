import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useProblemHere } from '../navigation/useProblemHere';
import { UndoDelete } from '../photos/UndoDelete';
import { space, target } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Button } from '../ui/Button';
import { Frame } from '../ui/Frame';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { ErrorMessage } from './ErrorMessage';
import { useApp } from './storeHooks';

interface Props {
  readonly title: string;
  /** A tab's first screen: a large title and no way back. */
  readonly tabRoot?: boolean;
  /** Sits at the end of the title's line. */
  readonly action?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** Every screen but the timer: its title, the way back, the current error and its content. */
export function Page({ title, tabRoot, action, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timerOpen = useApp((state) => state.timerOpen);
  const onTop = useIsFocused() && !timerOpen;
  const problemHere = useProblemHere();
  const borderColor = useTheme().colours.line;

  return (
    <Frame aboveTabs={tabRoot}>
      <Row gap="xs" style={[styles.header, tabRoot && styles.rootHeader]}>
        {!tabRoot && (
          <Button
            kind="bare"
            layout="icon"
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
            testID={onTop ? 'nav-back' : undefined}
          />
        )}
        <Text
          role="heading"
          variant={tabRoot ? 'title' : 'heading'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {action}
      </Row>
      {onTop && problemHere && <ErrorMessage style={styles.error} />}
      <Column grow style={styles.content}>
        {children}
      </Column>
      {onTop && <UndoDelete />}
      {!!footer && <Column style={[styles.footer, { borderColor }]}>{footer}</Column>}
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: target.timer, paddingLeft: space.xs, paddingRight: space.lg },
  rootHeader: { paddingLeft: space.lg },
  title: { flex: 1 },
  error: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { gap: 0 },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1 },
});
