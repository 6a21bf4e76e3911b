import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { undoableJump } from '../../lib/timer/commands';
import { useApp, useRun } from '../app/storeHooks';
import { Button } from '../ui/Button';

export function useCanUndo(): boolean {
  return useRun((run, now) => undoableJump(run, now) !== undefined) ?? false;
}

export function UndoButton({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const command = useApp((state) => state.command);
  return (
    <Button
      large
      layout="tile"
      icon={Undo2}
      label={t('common.undo')}
      onPress={() => void command('undo')}
      testID="timer-undo"
      style={style}
    />
  );
}
