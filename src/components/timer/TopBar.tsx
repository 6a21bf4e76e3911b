import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isActive } from '../../lib/timer/position';
import { useApp, useAppStore } from '../app/storeHooks';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/DialogHost';
import { Row } from '../ui/layout';
import { ControlsLocked } from '../ui/Touchable';
import { useBackButton } from '../ui/useBackButton';
import { useLightUp } from './useLightUp';

const styles = StyleSheet.create({
  bar: { gap: 6, paddingRight: 4 },
  spacer: { flex: 1, marginLeft: -6 },
  // Each place has one width, whatever it says and even when it is empty, so no button moves.
  place: { width: 78 },
});

const tile = { large: true, kind: 'bare', layout: 'tile', style: styles.place } as const;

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
    const ended = new AbortController();
    const stopWatching = store.subscribe(({ run }) => isActive(run) || ended.abort());
    const confirmed = await confirm({
      title: t('timer.abandonTitle'),
      body: t('timer.abandonBody'),
      confirm: t('timer.abandon'),
      cancel: t('timer.keepGoing'),
      destructive: true,
      signal: ended.signal,
    });
    stopWatching();
    if (!confirmed) return;
    void command('abandon');
    // In safelight the end screen stays, since leaving it lights the room.
    if (!safelight && store.getState().run?.position.state === 'abandoned') void closeRun();
  }

  return (
    <Row style={styles.bar}>
      <Button
        {...tile}
        layout="icon"
        style={null}
        icon={ChevronLeft}
        label={t(active ? 'timer.leave' : 'common.back')}
        onPress={leave}
        testID="nav-back"
      />
      <View style={styles.spacer} />
      <LockButton locked={locked} />
      <Button
        {...tile}
        icon={LampCeiling}
        label={t(safelight ? 'safelight.off' : 'safelight.name')}
        onPress={() => lightUp(() => command(safelight ? 'safelightOff' : 'safelightOn'))}
        testID="timer-safelight"
      />
      {active ? (
        <Button
          {...tile}
          icon={CircleStop}
          label={t('timer.abandon')}
          onPress={() => void abandon()}
          testID="timer-abandon"
        />
      ) : (
        <View style={styles.place} />
      )}
    </Row>
  );
});
