import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { guideRect } from '../../lib/scan/geometry';
import { GUIDE_PERCENT } from '../../lib/schema/film';
import { useApp, useAppStore } from '../app/storeHooks';
import { space } from '../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { Slider } from '../ui/Slider';
import { AutoCamera } from './AutoCamera';
import { PHONE_SHAPE, type CameraHandle, type CameraProps } from './camera';
import { Framed } from './Framed';
import type { ManualMode } from './useManualMode';

interface Props {
  readonly ref: Ref<CameraHandle>;
  readonly manual: ManualMode;
  readonly onReady: (ready: boolean) => void;
}

/** One camera with its frame guide. Give it a new key for each camera, so that each starts afresh. */
export function Viewfinder({ ref, manual, onReady }: Props): ReactElement {
  const { t } = useTranslation();
  const { changeSettings, logFailure, report } = useAppStore().getState();
  const { filmFormat, guidePercent } = useApp((state) => state.settings);
  const [sliding, setSliding] = useState<number | null>(null);
  const [shape, setShape] = useState(PHONE_SHAPE);
  const [failed, setFailed] = useState(false);
  useEffect(() => () => onReady(false), [onReady]);
  if (failed) return <EmptyState>{t('scan.noCamera')}</EmptyState>;

  const percent = sliding ?? guidePercent;
  const Manual = manual.module?.ManualCamera;
  const events: Omit<CameraProps, 'ref'> = {
    onReady(size) {
      setShape(size);
      onReady(true);
    },
    onError(error) {
      logFailure('starting the camera')(error);
      setFailed(true);
      onReady(false);
    },
  };
  return (
    <>
      <Framed shape={shape} frame={guideRect(filmFormat, percent, shape)}>
        {() =>
          Manual ? (
            <Manual
              ref={ref}
              {...events}
              exposure={manual.controls?.exposure ?? null}
              onLimits={manual.setControls}
              onRefused={(error) => {
                logFailure('setting the camera')(error);
                report('scan', error, 'scan.errors.manual');
              }}
              onNotReset={logFailure('returning the camera to automatic')}
            />
          ) : (
            <AutoCamera ref={ref} {...events} />
          )
        }
      </Framed>
      <View style={styles.size}>
        <Slider
          inline
          {...GUIDE_PERCENT}
          label={t('scan.guideSize')}
          value={percent}
          onChange={setSliding}
          onDone={(value) => {
            setSliding(null);
            void changeSettings({ guidePercent: value });
          }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ size: { paddingHorizontal: space.lg } });
