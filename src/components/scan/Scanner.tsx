import { useIsFocused, useNavigation } from '@react-navigation/native';
import CameraIcon from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Gauge from 'lucide-react-native/icons/gauge';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { filmFormatNames } from '../../lib/schema/photo';
import type { OutputFormat } from '../../lib/schema/settings';
import type { ScanOptions } from '../../store/scan';
import { useApp, useAppStore } from '../app/storeHooks';
import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { Toggle } from '../ui/Toggle';
import { useBusy } from '../ui/useBusy';
import type { CameraHandle } from './camera';
import { CameraDenied } from './CameraDenied';
import { FilmTypeChoice, FormatChoice, OutputChoice } from './choices';
import { ManualControls } from './ManualControls';
import { SettingsSheet } from './SettingsSheet';
import { useCameraAccess } from './useCameraAccess';
import { useManualMode } from './useManualMode';
import { Viewfinder } from './Viewfinder';

const SINGLE = { rollId: null, frameNo: null };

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
  const [options, setOptions] = useState<ScanOptions>({
    format: '135',
    filmType: 'colorNeg',
    ...SINGLE,
  });
  const change = (part: Partial<ScanOptions>): void =>
    setOptions((before) => ({ ...before, ...part }));
  const [chosenOutput, setOutput] = useState<OutputFormat>();
  const output = useApp((state) => chosenOutput ?? state.settings.outputFormat);
  const [sheetOpen, setSheetOpen] = useState(false);
  const [light, setLight] = useState<number | null>(null);

  const take = (rough?: boolean): Promise<string | null | undefined> => {
    app.dismissProblem();
    return app.attempt('scan', async () => camera.current?.take(rough), 'scan.errors.capture');
  };
  const shoot = useBusy(async () => {
    const uri = await take();
    const photo = uri ? await app.addCapture(uri, options) : null;
    if (!photo) return;
    if (photo.frameNo === null) return navigation.navigate('Editor', { photoId: photo.id, output });
    change({ frameNo: photo.frameNo + 1 });
    void app.convertInTurn(photo, output);
  });
  const pick = useBusy(async () => {
    app.dismissProblem();
    const photo = await app.addPickedPicture({ ...options, ...SINGLE });
    if (photo) navigation.navigate('Editor', { photoId: photo.id, output, picked: true });
  });
  const measure = useBusy(async () => {
    const uri = await take(true);
    if (uri) setLight(await app.measureLight(uri, options.format));
  });
  const tile = { layout: 'tile', style: styles.grow } as const;

  return (
    <Column grow style={{ gap: 0 }}>
      <Column grow>
        {granted === false && <CameraDenied />}
        {granted && inView && !timerOpen && (
          <Viewfinder ref={camera} format={options.format} manual={manual} onReady={setReady} />
        )}
      </Column>
      <Column style={styles.controls}>
        <Row gap="sm" style={styles.stretch}>
          <Button
            {...tile}
            kind="bare"
            icon={SlidersHorizontal}
            label={`${filmFormatNames[options.format]} · ${t(`scan.filmTypes.${options.filmType}`)}`}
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
            onPress={pick}
            testID="scan-open"
          />
          <Button
            {...tile}
            large
            kind="primary"
            icon={CameraIcon}
            label={
              options.frameNo === null
                ? t('scan.shutter')
                : t('scan.frame', { frame: options.frameNo })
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
          <FormatChoice
            value={options.format}
            onChange={(format) => change({ format })}
            testID="scan-format"
          />
          <FilmTypeChoice
            value={options.filmType}
            onChange={(filmType) => change({ filmType })}
            testID="scan-film"
          />
          <OutputChoice value={output} onChange={setOutput} testID="scan-output" />
          <Toggle
            label={t('scan.roll')}
            hint={t('scan.rollHint')}
            value={options.rollId !== null}
            onChange={(on) => change(on ? { rollId: app.stamp().id, frameNo: 1 } : SINGLE)}
            testID="scan-roll"
          />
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
