import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { languageNames } from '../../lib/locales/names';
import { outputFormatNames, settingsSchema, unitPresets } from '../../lib/schema/settings';
import { Page } from '../app/Page';
import { useApp } from '../app/storeHooks';
import { BackupSection } from '../backup/BackupSection';
import { Choice } from '../ui/Choice';
import { Scroll } from '../ui/Scroll';

const { shape } = settingsSchema;

function options<Value extends string>(
  name: string,
  values: readonly Value[],
  label: (value: Value) => string,
): { value: Value; label: string; testID: string }[] {
  return values.map((value) => ({
    value,
    label: label(value),
    testID: `settings-${name}-${value}`,
  }));
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useApp((state) => state.settings);
  const change = useApp((state) => state.changeSettings);
  return (
    <Page title={t('settings.title')}>
      <Scroll padded>
        <Choice
          label={t('settings.units')}
          options={options('units', shape.unitSystem.options, (value) =>
            t(`settings.unitSystems.${value}`),
          )}
          value={settings.unitSystem}
          onChange={(unitSystem) => void change({ unitSystem, ...unitPresets[unitSystem] })}
        />
        <Choice
          label={t('settings.temperature')}
          options={options('temp', shape.tempScale.options, (value) => `°${value}`)}
          value={settings.tempScale}
          onChange={(tempScale) => void change({ tempScale })}
        />
        <Choice
          label={t('settings.volume')}
          options={options('volume', shape.volumeUnit.options, String)}
          value={settings.volumeUnit}
          onChange={(volumeUnit) => void change({ volumeUnit })}
        />
        <Choice
          label={t('settings.language')}
          options={options('language', shape.language.options, (value) => languageNames[value])}
          value={settings.language}
          onChange={(language) => void change({ language, languageOffered: true })}
        />
        <Choice
          label={t('settings.outputFormat')}
          options={options(
            'output',
            shape.outputFormat.options,
            (value) => outputFormatNames[value],
          )}
          value={settings.outputFormat}
          onChange={(outputFormat) => void change({ outputFormat })}
        />
        <BackupSection />
      </Scroll>
    </Page>
  );
}
