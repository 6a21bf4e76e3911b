import { StackActions, useNavigation } from '@react-navigation/native';
import Mirror from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sampleBase } from '../../lib/scan/base';
import { cropOf, inSource, mirror, rotate, viewSize, type Point } from '../../lib/scan/geometry';
import { analysisFor, renderingFor } from '../../lib/scan/rendering';
import { isBlank } from '../../lib/scan/tone';
import type { Photo } from '../../lib/schema/photo';
import type { OutputFormat } from '../../lib/schema/settings';
import type { Capture } from '../../services/scan/types';
import { Page } from '../app/Page';
import { useApp } from '../app/storeHooks';
import { useLeaveGuard } from '../app/useLeaveGuard';
import { FilmTypeChoice, OutputChoice } from '../scan/choices';
import { Framed } from '../scan/Framed';
import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Scroll } from '../ui/Scroll';
import { Text } from '../ui/Text';
import { ControlsLocked } from '../ui/Touchable';
import { useBusy } from '../ui/useBusy';
import { CropControls } from './CropControls';
import { Preview } from './Preview';
import { ToneControls } from './ToneControls';
import { useTreatment } from './useTreatment';

interface Props {
  readonly photo: Photo;
  readonly capture: Capture;
  readonly output: OutputFormat;
}

export function Editor({ photo, capture, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savePositive = useApp((state) => state.savePositive);
  const waiting = useApp((state) => state.waitingForGap);
  const editing = useTreatment(photo);
  const { shown, settled, commit, undo, redo } = editing;
  const [output, setOutput] = useState(props.output);
  const [percent, setPercent] = useState<number | null>(null);
  const [onHolder, setOnHolder] = useState(false);
  const allowLeaving = useLeaveGuard(undo !== null);

  // Pixels are counted when a gesture ends, never while a slider moves.
  const analysis = useMemo(() => analysisFor(capture, settled), [capture, settled]);
  const rendering = useMemo(
    () => renderingFor(capture, shown, analysis),
    [capture, shown, analysis],
  );
  const negative = shown.filmType !== 'slide';
  const guessed = shown.base === null && analysis.auto.guessed;
  const baseHint = onHolder ? 'editor.holder' : guessed ? 'editor.guessed' : 'editor.tapBase';
  const hint = isBlank(analysis) && !onHolder ? 'editor.blank' : negative && baseHint;

  function tapBase(point: Point): void {
    if (!negative || percent !== null) return;
    const base = sampleBase(capture.pixels, inSource({ ...point, w: 0, h: 0 }, shown.edits));
    setOnHolder(base === null);
    if (base) commit({ ...shown, base });
  }
  function autoBase(): void {
    setOnHolder(false);
    commit({ ...shown, base: null });
  }
  const orient = (turn: typeof rotate) => (): void =>
    commit({ ...shown, edits: turn(shown.edits, cropOf(shown, capture)) });

  const save = useBusy(async () => {
    setPercent(0);
    const saved = await savePositive({ ...photo, ...shown }, capture, output, (share) =>
      setPercent(Math.floor(share * 20) * 5),
    );
    setPercent(null);
    if (!saved || !navigation.isFocused()) return;
    allowLeaving();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Photos' }));
  });

  return (
    <Page
      title={t('editor.title')}
      action={
        <Button
          kind="primary"
          label={t('common.save')}
          disabled={percent !== null}
          onPress={save}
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
        <Column style={styles.preview}>
          <Framed shape={viewSize(capture, shown.edits)} frame={rendering.crop}>
            {(size) => (
              <Preview {...size} capture={capture} rendering={rendering} onTap={tapBase} />
            )}
          </Framed>
        </Column>
        <Row gap="xs" style={styles.tools}>
          <Button
            kind="bare"
            layout="icon"
            icon={Undo2}
            label={t('common.undo')}
            disabled={!undo}
            onPress={() => undo?.()}
          />
          <Button
            kind="bare"
            layout="icon"
            icon={Redo2}
            label={t('editor.redo')}
            disabled={!redo}
            onPress={() => redo?.()}
          />
          <Button
            kind="bare"
            layout="icon"
            icon={RotateCw}
            label={t('editor.rotate')}
            onPress={orient(rotate)}
          />
          <Button
            kind="bare"
            layout="icon"
            icon={Mirror}
            label={t('editor.mirror')}
            onPress={orient(mirror)}
          />
          <Button
            layout="tile"
            label={t('editor.autoBase')}
            disabled={!negative}
            onPress={autoBase}
            testID="editor-auto-base"
            style={styles.grow}
          />
        </Row>
        <Scroll padded style={styles.grow} contentContainerStyle={styles.controls}>
          {hint && (
            <Text
              live
              variant="small"
              tone={hint === 'editor.tapBase' ? 'muted' : 'accent'}
              testID="editor-hint"
            >
              {t(hint)}
            </Text>
          )}
          <FilmTypeChoice
            value={shown.filmType}
            onChange={(filmType) => commit({ ...shown, filmType })}
            testID="editor-film"
          />
          <OutputChoice value={output} onChange={setOutput} testID="editor-output" />
          <ToneControls editing={editing} analysis={analysis} curves={rendering.curves} />
          <CropControls editing={editing} source={capture} />
        </Scroll>
      </ControlsLocked>
    </Page>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  tools: { paddingLeft: space.xs, paddingRight: space.lg, paddingVertical: space.xs },
  grow: { flex: 1 },
  controls: { gap: space.md, paddingTop: space.xs },
});
