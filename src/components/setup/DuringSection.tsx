import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { betweenBathsSchema, type BetweenBaths } from '../../lib/schema/fields';
import { useApp } from '../app/storeHooks';
import { useShowSafelightNote } from '../timer/useSafelightNote';
import { Choice } from '../ui/Choice';
import { Column, Section } from '../ui/layout';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

const wayOf = (between: BetweenBaths): 'atOnce' | 'pour' | 'wait' =>
  between === 'wait' ? 'wait' : between === 0 ? 'atOnce' : 'pour';

/** The choices that hold for every run until they are changed. */
export function DuringSection(): ReactElement {
  const { t } = useTranslation();
  const { betweenBaths, safelight, safelightNoteSeen } = useApp((state) => state.settings);
  const change = useApp((state) => state.changeSettings);
  const showNote = useShowSafelightNote();

  return (
    <Section title={t('during.title')}>
      <Column gap="xs">
        <Choice
          label={t('during.between')}
          values={[...betweenBathsSchema.values]}
          nameOf={(seconds) => t(`during.ways.${wayOf(seconds)}`, { seconds })}
          value={betweenBaths}
          onChange={(value) => void change({ betweenBaths: value })}
          testID={(value) => (value === 'wait' ? 'setup-wait' : `setup-pour-${value}`)}
        />
        <Text variant="small" tone="muted">
          {t(`during.hints.${wayOf(betweenBaths)}`)}
        </Text>
      </Column>
      <Toggle
        label={t('during.safelight')}
        hint={t('during.safelightHint')}
        value={safelight}
        onChange={(on) => {
          void change({ safelight: on });
          if (on && !safelightNoteSeen) void showNote();
        }}
        testID="setup-safelight"
      />
    </Section>
  );
}
