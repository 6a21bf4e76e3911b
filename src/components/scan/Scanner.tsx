import { useIsFocused, useNavigation } from '@react-navigation/native';
import CameraIcon from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Gauge from 'lucide-react-native/icons/gauge';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { nextFrame } from '../../lib/scan/roll';
import { filmFormatNames } from '../../lib/schema/film';
import type { OutputFormat } from '../../lib/schema/settings';
import { useApp, useAppStore } from '../app/storeHooks';
import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { useBusy } from '../ui/useBusy';
import type { CameraHandle } from './camera';
import { CameraDenied } from './CameraDenied';
import { CameraSettings } from './CameraSettings';
import { ManualControls } from './ManualControls';
import { SettingsSheet } from './SettingsSheet';
import { useCameraAccess } from './useCameraAccess';
import { useManualMode } from './useManualMode';
import { useWaitingFrames } from './useWaitingFrames';
import { Viewfinder } from './Viewfinder';

export function Scanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const app = useAppStore().getState();
  const inView = useIsFocused();
  const timerOpen = useApp((state) => state.timerOpen);
  const granted = useCameraAccess();
  const manual = useManualMode();
  const camera = useRef<CameraHandle>(null);
  const [ready, setReady] = useState(false);
  const { filmFormat, filmType, roll, outputFormat } = useApp((state) => state.settings);
  const photos = useApp((state) => state.library.photos);
  const [chosenOutput, setOutput] = useState<OutputFormat>();
  const output = roll?.output ?? chosenOutput ?? outputFormat;
  const [sheetOpen, setSheetOpen] = useState(false);
  const [light, setLight] = useState<number | null>(null);
  useWaitingFrames();

  const take = (rough?: boolean): Promise<string | null | undefined> => {
    app.dismissProblem();
    return app.attempt('scan', async () => camera.current?.take(rough), 'scan.errors.capture');
  };
  const shoot = useBusy(async () => {
    const uri = await take();
    const photo = uri ? await app.addCapture(uri) : null;
    if (photo && !photo.rollId) navigation.navigate('Editor', { photoId: photo.id, output });
  });
  async function open(from: 'library' | 'files'): Promise<void> {
    app.dismissProblem();
    setSheetOpen(false);
    const photo = await app.addPickedPicture(from);
    if (photo) navigation.navigate('Editor', { photoId: photo.id, output, picked: true });
  }
  const openPhoto = useBusy(() => open('library'));
  const openFile = useBusy(() => open('files'));
  const measure = useBusy(async () => {
    const uri = await take(true);
    if (uri) setLight(await app.measureLight(uri));
  });
  const tile = { layout: 'tile', style: styles.grow } as const;

  return (
    <Column grow style={{ gap: 0 }}>
      <Column grow style={{ gap: 0 }}>
        {granted === false && <CameraDenied />}
        {granted && inView && !timerOpen && (
          <Viewfinder
            key={manual.module ? 'manual' : 'auto'}
            ref={camera}
            manual={manual}
            onReady={setReady}
          />
        )}
      </Column>
      <Column style={styles.controls}>
        <Row gap="sm" style={styles.stretch}>
          <Button
            {...tile}
            kind="bare"
            icon={SlidersHorizontal}
            label={`${filmFormatNames[filmFormat]} · ${t(`scan.filmTypes.${filmType}`)}`}
            spokenLabel={t('scan.settings')}
            onPress={() => setSheetOpen(true)}
            testID="scan-settings"
          />
          <Button
            {...tile}
            kind="bare"
            icon={Gauge}
            label={
              light === null
                ? t('scan.meter')
                : t('scan.light', { percent: Math.round(light / 2.55) })
            }
            disabled={!ready}
            onPress={measure}
            testID="scan-meter"
          />
          <Button
            {...tile}
            kind="bare"
            icon={Sun}
            label={t('scan.panel')}
            onPress={() => navigation.navigate('LightPanel')}
            testID="scan-panel"
          />
        </Row>
        <Row gap="sm">
          <Button
            {...tile}
            large
            icon={FolderOpen}
            label={t('scan.open')}
            onPress={openPhoto}
            testID="scan-open"
          />
          <Button
            {...tile}
            large
            kind="primary"
            icon={CameraIcon}
            label={
              roll ? t('scan.frame', { frame: nextFrame(photos, roll.id) }) : t('scan.shutter')
            }
            disabled={!ready}
            onPress={shoot}
            testID="scan-shutter"
          />
        </Row>
      </Column>
      {sheetOpen && inView && !timerOpen && (
        <SettingsSheet onClose={() => setSheetOpen(false)}>
          <ManualControls manual={manual} />
          <CameraSettings output={output} onOutput={setOutput} />
          {Platform.OS !== 'web' && (
            <Button label={t('scan.openFile')} onPress={openFile} testID="scan-open-file" />
          )}
        </SettingsSheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  stretch: { alignItems: 'stretch' },
  grow: { flex: 1 },
});
