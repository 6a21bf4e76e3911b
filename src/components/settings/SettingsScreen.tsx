import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../app/Page';
import { useApp } from '../app/storeHooks';
import { BackupSection } from '../backup/BackupSection';
import { Choice } from '../ui/Choice';
import { Scroll } from '../ui/Scroll';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useApp((state) => state.settings);
  const change = useApp((state) => state.changeSettings);
  return (
    <Page title={t('settings.title')}>
      <Scroll padded>
        <Choice
          label={t('settings.temperature')}
          options={(['C', 'F'] as const).map((value) => ({
            value,
            label: `°${value}`,
            testID: `settings-temp-${value}`,
          }))}
          value={settings.tempScale}
          onChange={(tempScale) => void change({ tempScale })}
        />
        <Choice
          label={t('settings.volume')}
          options={(['ml', 'oz'] as const).map((value) => ({
            value,
            label: value,
            testID: `settings-volume-${value}`,
          }))}
          value={settings.volumeUnit}
          onChange={(volumeUnit) => void change({ volumeUnit })}
        />
        <BackupSection />
      </Scroll>
    </Page>
  );
}
