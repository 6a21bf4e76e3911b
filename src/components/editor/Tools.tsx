import Redo2 from 'lucide-react-native/icons/redo-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Mirror from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { mirror, rotate } from '../../lib/scan/geometry';
import type { Rect } from '../../lib/schema/photo';
import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import type { Editing } from './useTreatment';

const tool = { kind: 'bare', layout: 'icon' } as const;

export function Tools({ editing, crop }: { editing: Editing; crop: Rect }): ReactElement {
  const { t } = useTranslation();
  const { shown, commit, undo, redo } = editing;
  const orient = (turn: typeof rotate) => (): void =>
    commit({ ...shown, edits: turn(shown.edits, crop) });

  return (
    <Row gap="xs" style={styles.tools}>
      <Button
        {...tool}
        repeats
        icon={Undo2}
        label={t('common.undo')}
        disabled={!undo}
        onPress={() => undo?.()}
      />
      <Button
        {...tool}
        repeats
        icon={Redo2}
        label={t('editor.redo')}
        disabled={!redo}
        onPress={() => redo?.()}
      />
      <Button
        {...tool}
        repeats
        icon={RotateCw}
        label={t('editor.rotate')}
        onPress={orient(rotate)}
      />
      <Button {...tool} icon={Mirror} label={t('editor.mirror')} onPress={orient(mirror)} />
      <Button
        layout="tile"
        label={t('editor.autoBase')}
        disabled={shown.filmType === 'slide'}
        onPress={() => commit({ ...shown, base: null })}
        testID="editor-auto-base"
        style={{ flex: 1 }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tools: { paddingLeft: space.xs, paddingRight: space.lg, paddingVertical: space.xs },
});
