import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sampleBase, type NotBase } from '../../lib/scan/base';
import { inSource, type Point } from '../../lib/scan/geometry';
import { analysisFor, renderingFor } from '../../lib/scan/rendering';
import { isBlueClipped } from '../../lib/scan/tone';
import type { Photo } from '../../lib/schema/photo';
import type { OutputFormat } from '../../lib/schema/settings';
import type { Capture } from '../../services/scan/types';
import { Page } from '../app/Page';
import { useApp } from '../app/storeHooks';
import { FilmTypeChoice, OutputChoice } from '../scan/choices';
import { Framed } from '../scan/Framed';
import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Scroll } from '../ui/Scroll';
import { Text } from '../ui/Text';
import { ControlsLocked } from '../ui/Touchable';
import { CropControls } from './CropControls';
import { Hint } from './Hint';
import { Preview } from './Preview';
import { ToneControls } from './ToneControls';
import { Tools } from './Tools';
import { useCrop } from './useCrop';
import { useSaving } from './useSaving';
import { useTreatment } from './useTreatment';

/** Of the window's height. It is fixed so that nothing below can move the tools under a finger. */
const PREVIEW_SHARE = 0.42;

interface Props {
  readonly photo: Photo;
  readonly capture: Capture;
  readonly output: OutputFormat;
  readonly picked: boolean;
}

export function Editor({ photo, capture, picked, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const waiting = useApp((state) => state.waitingForGap);
  const previewHeight = Math.round(useWindowDimensions().height * PREVIEW_SHARE);
  const [output, setOutput] = useState(props.output);
  const [refusal, setRefusal] = useState<NotBase | null>(null);
  const editing = useTreatment(photo, () => setRefusal(null));
  const { shown, settled, commit } = editing;
  const cropping = useCrop(editing, capture);
  const { percent, save } = useSaving(capture, editing.undo !== null);

  // Pixels are counted when a gesture ends, never while it goes on.
  const analysis = useMemo(() => analysisFor(capture, settled), [capture, settled]);
  const look = useMemo(() => renderingFor(capture, shown, analysis), [capture, shown, analysis]);

  function tapBase(point: Point): void {
    if (shown.filmType === 'slide') return;
    const spot = inSource({ ...point, w: 0, h: 0 }, shown.edits);
    const base = sampleBase(capture.pixels, spot, analysis);
    if (typeof base === 'string') setRefusal(base);
    else commit({ ...shown, base });
  }

  return (
    <Page
      title={t('editor.title')}
      action={
        <Button
          kind="primary"
          label={t('common.save')}
          disabled={percent !== null}
          onPress={() => void save({ ...photo, ...shown }, output)}
          testID="editor-save"
        />
      }
      footer={
        percent !== null && (
          <ProgressBar
            percent={percent}
            label={waiting ? t('scan.waiting') : t('editor.saving', { percent })}
          />
        )
      }
    >
      <ControlsLocked value={percent !== null}>
        <View style={[styles.preview, { height: previewHeight }]}>
          <Framed shape={cropping.view} frame={cropping.crop}>
            {(size) => (
              <Preview {...size} {...{ capture, look, editing, cropping }} onTap={tapBase} />
            )}
          </Framed>
        </View>
        <Tools editing={editing} crop={cropping.crop} />
        <Hint treatment={settled} {...{ analysis, refusal, picked }} />
        <Scroll padded style={styles.grow} contentContainerStyle={styles.controls}>
          <FilmTypeChoice
            value={shown.filmType}
            onChange={(filmType) => commit({ ...shown, filmType })}
            testID="editor-film"
          />
          {isBlueClipped(analysis) && (
            <Text live variant="small" tone="accent" testID="editor-clipped">
              {t('editor.blueClipped')}
            </Text>
          )}
          <CropControls editing={editing} cropping={cropping} />
          <ToneControls editing={editing} analysis={analysis} curves={look.curves} />
          <OutputChoice value={output} onChange={setOutput} testID="editor-output" />
        </Scroll>
      </ControlsLocked>
    </Page>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: space.md, paddingVertical: space.xs },
  grow: { flex: 1 },
  controls: { gap: space.md, paddingTop: space.xs },
});
