import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { languageNames } from '../../lib/locales/names';
import { settingsSchema, unitPresets, type Settings } from '../../lib/schema/settings';
import { unitSystemOf } from '../../lib/units';
import { Page } from '../app/Page';
import { useApp } from '../app/storeHooks';
import { BackupSection } from '../backup/BackupSection';
import { OutputChoice } from '../scan/choices';
import { Choice } from '../ui/Choice';
import { Scroll } from '../ui/Scroll';
import { DiagnosticsSection } from './DiagnosticsSection';

const { shape } = settingsSchema;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useApp((state) => state.settings);
  const change = useApp((state) => state.changeSettings);

  function changeUnits(units: Partial<Settings>): void {
    const unitSystem = unitSystemOf({ ...settings, ...units }) ?? settings.unitSystem;
    void change({ ...units, unitSystem });
  }

  return (
    <Page title={t('settings.title')}>
      <Scroll padded>
        <Choice
          label={t('settings.units')}
          values={shape.unitSystem.options}
          nameOf={(value) => t(`settings.unitSystems.${value}`)}
          value={unitSystemOf(settings)}
          onChange={(unitSystem) => changeUnits(unitPresets[unitSystem])}
          testID="settings-units"
        />
        <Choice
          label={t('settings.temperature')}
          values={shape.tempScale.options}
          nameOf={(value) => `°${value}`}
          value={settings.tempScale}
          onChange={(tempScale) => changeUnits({ tempScale })}
          testID="settings-temp"
        />
        <Choice
          label={t('settings.volume')}
          values={shape.volumeUnit.options}
          nameOf={String}
          value={settings.volumeUnit}
          onChange={(volumeUnit) => changeUnits({ volumeUnit })}
          testID="settings-volume"
        />
        <Choice
          label={t('settings.language')}
          values={shape.language.options}
          nameOf={(value) => languageNames[value]}
          value={settings.language}
          onChange={(language) => void change({ language, languageOffered: true })}
          testID="settings-language"
        />
        <OutputChoice
          label={t('settings.outputFormat')}
          value={settings.outputFormat}
          onChange={(outputFormat) => void change({ outputFormat })}
          testID="settings-output"
        />
        <BackupSection />
        <DiagnosticsSection />
      </Scroll>
    </Page>
  );
}
