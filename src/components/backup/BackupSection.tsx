import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { collectionNames, type Library } from '../../lib/schema/stored';
import { useApp, useAppStore } from '../app/storeHooks';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/DialogHost';
import { Section } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const titles = {
  recipes: 'backup.recipes',
  chemicals: 'chemicals.title',
  batches: 'batches.title',
  journal: 'journal.title',
  photos: 'common.tabs.photos',
} as const;

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const percent = useApp((state) => state.backupPercent);
  const [restored, setRestored] = useState(false);
  const { exportBackup, restoreBackup } = store.getState();

  function agree(incoming: Library): Promise<boolean> {
    const { library } = store.getState();
    const counts = collectionNames.map((name) =>
      t('backup.count', {
        name: t(titles[name]),
        now: library[name].length,
        then: incoming[name].length,
      }),
    );
    return confirm({
      title: t('backup.confirmTitle'),
      body: [t('backup.confirmBody'), '', ...counts].join('\n'),
      confirm: t('backup.replace'),
      destructive: true,
      // It comes when the checking is done, wherever the user has gone by then.
      unasked: true,
    });
  }

  return (
    <Section title={t('backup.title')}>
      <Text variant="small" tone="muted">
        {t('backup.hint')}
      </Text>
      {percent !== null && (
        <ProgressBar percent={percent} label={t('backup.working', { percent })} />
      )}
      {restored && percent === null && (
        <Notice testID="backup-restored">{t('backup.restored')}</Notice>
      )}
      <Button
        label={t('backup.export')}
        disabled={percent !== null}
        onPress={() => void exportBackup()}
        testID="backup-export"
      />
      <Button
        label={t('backup.restore')}
        disabled={percent !== null}
        onPress={() => void restoreBackup(agree).then(setRestored)}
        testID="backup-restore"
      />
    </Section>
  );
}
