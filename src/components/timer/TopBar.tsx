import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp, useAppStore } from '../app/storeHooks';
import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/DialogHost';
import { Row } from '../ui/layout';
import { ControlsLocked } from '../ui/Touchable';
import { useBackButton } from '../ui/useBackButton';
import { useLightUp } from './useLightUp';

const tile = { large: true, kind: 'bare', layout: 'tile' } as const;

function LockButton({ locked }: { readonly locked: boolean }): ReactElement {
  const { t } = useTranslation();
  const command = useApp((state) => state.command);
  return (
    <ControlsLocked value={false}>
      <Button
        {...tile}
        icon={locked ? Lock : LockOpen}
        label={t(locked ? 'safelight.unlock' : 'safelight.lock')}
        spokenLabel={t(locked ? 'safelight.unlockLabel' : 'safelight.lockLabel')}
        onPress={() => void command('lock')}
        onHold={() => void command(locked ? 'unlock' : 'lock')}
        testID="timer-lock"
      />
    </ControlsLocked>
  );
}

interface Props {
  readonly active: boolean;
  readonly safelight: boolean;
  readonly locked: boolean;
}

/** Its props are plain values, so that a change of step has less to draw. */
export const TopBar = memo(function TopBar({ active, safelight, locked }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const lightUp = useLightUp();
  const { command, closeRun, setTimerOpen } = store.getState();

  const leave = (): void =>
    lightUp(() => {
      if (!active) return closeRun();
      setTimerOpen(false);
      return command('safelightOff');
    });
  useBackButton(() => {
    if (!locked) leave();
  });

  async function abandon(): Promise<void> {
    const confirmed = await confirm({
      title: t('timer.abandonTitle'),
      body: t('timer.abandonBody'),
      confirm: t('timer.abandon'),
      cancel: t('timer.keepGoing'),
      destructive: true,
    });
    if (!confirmed) return;
    void command('abandon');
    // In safelight the end screen stays, since leaving it lights the room.
    if (!safelight && store.getState().run?.position.state === 'abandoned') void closeRun();
  }

  return (
    <Row gap="sm" style={{ paddingRight: space.sm }}>
      <Button
        {...tile}
        layout="icon"
        icon={ChevronLeft}
        label={t(active ? 'timer.leave' : 'common.back')}
        onPress={leave}
        testID="nav-back"
      />
      <View style={{ flex: 1 }} />
      {safelight && <LockButton locked={locked} />}
      <Button
        {...tile}
        icon={LampCeiling}
        label={t(safelight ? 'safelight.off' : 'safelight.name')}
        onPress={() => lightUp(() => command(safelight ? 'safelightOff' : 'safelightOn'))}
        testID="timer-safelight"
      />
      {active && (
        <Button
          {...tile}
          icon={CircleStop}
          label={t('timer.abandon')}
          onPress={() => void abandon()}
          testID="timer-abandon"
        />
      )}
    </Row>
  );
});
