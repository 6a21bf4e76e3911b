import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NotBase } from '../../lib/scan/base';
import { isBlank, type Analysis } from '../../lib/scan/tone';
import type { Treatment } from '../../lib/schema/photo';
import { space } from '../theme/metrics';
import { Text, TextGrowth } from '../ui/Text';

interface Props {
  readonly treatment: Treatment;
  readonly analysis: Analysis;
  /** Why the last tap was not taken as the base. */
  readonly refusal: NotBase | null;
  /** Whether the picture was taken without the frame guide. */
  readonly picked: boolean;
}

function hintFor({
  treatment,
  analysis,
  refusal,
  picked,
}: Props): NotBase | 'blank' | 'fit' | 'guessed' | 'tapBase' | null {
  if (refusal) return refusal;
  if (isBlank(analysis)) return 'blank';
  if (picked && treatment.edits.crop === null) return 'fit';
  if (treatment.filmType === 'slide') return null;
  return treatment.base === null && analysis.auto.guessed ? 'guessed' : 'tapBase';
}

/** Where the base comes from, and the next thing to do. It does not scroll away. */
export function Hint(props: Props): ReactElement {
  const { t } = useTranslation();
  const { filmType, base } = props.treatment;
  const hint = hintFor(props);
  return (
    <TextGrowth value={1.3}>
      <View style={styles.lines}>
        {filmType !== 'slide' && (
          <Text live variant="small" testID="editor-base">
            {t(base ? 'editor.baseTapped' : 'editor.baseAuto')}
          </Text>
        )}
        {hint && (
          <Text
            live
            variant="small"
            tone={hint === 'tapBase' ? 'muted' : 'accent'}
            testID="editor-hint"
          >
            {t(`editor.${hint}`)}
          </Text>
        )}
      </View>
    </TextGrowth>
  );
}

const styles = StyleSheet.create({
  // Room for three lines, so that a change of hint seldom moves the controls below.
  lines: { minHeight: 64, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
