import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutputFormat } from '../../lib/schema/settings';
import { useApp, useAppStore } from '../app/storeHooks';
import { Toggle } from '../ui/Toggle';
import { FilmTypeChoice, FormatChoice, OutputChoice } from './choices';

interface Props {
  readonly output: OutputFormat;
  readonly onOutput: (output: OutputFormat) => void;
}

/** All are remembered but the output format, which has its default in Settings; a roll keeps its own. */
export function CameraSettings({ output, onOutput }: Props): ReactElement {
  const { t } = useTranslation();
  const { changeSettings, stamp } = useAppStore().getState();
  const { roll, filmFormat, filmType } = useApp((state) => state.settings);
  return (
    <>
      <Toggle
        label={t('scan.roll')}
        hint={t('scan.rollHint')}
        value={roll !== null}
        onChange={(on) => void changeSettings({ roll: on ? { id: stamp().id, output } : null })}
        testID="scan-roll"
      />
      <FilmTypeChoice
        value={filmType}
        onChange={(value) => void changeSettings({ filmType: value })}
        testID="scan-film"
      />
      <FormatChoice
        value={filmFormat}
        onChange={(value) => void changeSettings({ filmFormat: value })}
        testID="scan-format"
      />
      <OutputChoice
        value={output}
        onChange={(value) => {
          onOutput(value);
          if (roll) void changeSettings({ roll: { ...roll, output: value } });
        }}
        testID="scan-output"
      />
    </>
  );
}
