import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Frame } from '../ui/Frame';
import { Scroll } from '../ui/Scroll';
import { Text } from '../ui/Text';
import { useBackButton } from '../ui/useBackButton';

function CrashScreen({ onRetry }: { readonly onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  // Leaving the app would light a darkroom.
  useBackButton(onRetry);
  return (
    <Frame>
      <Scroll padded>
        <Text role="alert" variant="heading">
          {t('common.crash.title')}
        </Text>
        <Text>{t('common.crash.body')}</Text>
        <Button large kind="primary" label={t('common.crash.retry')} onPress={onRetry} />
      </Scroll>
    </Frame>
  );
}

interface Props {
  readonly onCrash: (error: unknown) => void;
  readonly children: ReactNode;
}

interface State {
  readonly crashed: boolean;
}

/** Shows a fault in the theme's colours. The store is outside it, so the cues go on. */
export class CrashBoundary extends Component<Props, State> {
  override state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <CrashScreen onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
