import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pause from 'lucide-react-native/icons/pause';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../lib/format';
import { isChangingBath, prompt, type Prompt } from '../../lib/timer/describe';
import { isPouring, stepAt } from '../../lib/timer/position';
import { useRun } from '../app/storeHooks';
import { space, target } from '../theme/metrics';
import type { ColourName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAfterTurn } from './useAfterTurn';

const icons = {
  agitate: ArrowDownUp,
  drain: FlaskConical,
  change: FlaskConical,
  pour: FlaskConical,
  paused: Pause,
  rest: null,
  stand: null,
};

const handles: Partial<Record<Prompt['kind'], string>> = {
  agitate: 'timer-agitate',
  drain: 'timer-drain',
};

function Seconds({ tone }: { readonly tone: ColourName }): ReactElement | null {
  const sec = useAfterTurn(useRun((run, now) => prompt(run, now).sec)) ?? null;
  return sec === null ? null : (
    <Text variant="figure" tone={tone} testID="timer-agitation-time">
      {formatDuration(sec)}
    </Text>
  );
}

interface BandProps {
  readonly asked: Prompt['kind'];
  readonly changing: boolean;
  /** The step that is being poured, if one is. */
  readonly step: string | null;
  readonly narrow: boolean;
}

const Band = memo(function Band({ asked, changing, step, narrow }: BandProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  // With nothing else to ask for, the change of bath takes the whole band.
  const kind = changing && asked === 'stand' ? 'change' : asked;
  const twoLines = changing && kind !== 'change';
  const agitating = kind === 'agitate';
  const pouring = kind === 'drain' || kind === 'change' || kind === 'pour';
  const quietTone = pouring ? 'accent' : kind === 'stand' ? 'muted' : 'text';
  const tone = agitating ? 'onAccentFill' : quietTone;
  const icon = narrow && agitating ? null : icons[kind];

  return (
    <View
      accessible
      testID={handles[kind] ?? (step === null ? undefined : 'timer-pour')}
      style={[
        styles.band,
        agitating && [
          styles.agitating,
          { backgroundColor: colours.accentFill, borderColor: colours.accent },
        ],
        pouring && [styles.pouring, { borderColor: colours.accent }],
      ]}
    >
      {icon && <Icon icon={icon} tone={tone} size={26} />}
      <View style={styles.words}>
        {twoLines && (
          <Text centred variant="label" tone={tone} numberOfLines={1}>
            {t('timer.prompts.change')}
          </Text>
        )}
        <Text
          live
          centred
          variant={
            narrow || twoLines
              ? agitating
                ? 'heading'
                : 'strong'
              : agitating
                ? 'title'
                : 'heading'
          }
          tone={tone}
          numberOfLines={twoLines ? 1 : 2}
        >
          {t(`timer.prompts.${kind}`, { step })}
        </Text>
      </View>
      <Seconds tone={tone} />
    </View>
  );
});

/** What to do now. Agitating is a heavy frame, and so can be told by shape alone. */
export function PromptBand({ narrow }: { readonly narrow: boolean }): ReactElement | null {
  const band = useAfterTurn(
    useRun((run, now) => ({
      asked: prompt(run, now).kind,
      changing: isChangingBath(run, now),
      step: isPouring(run.position) ? stepAt(run, run.position.stepIndex).name : null,
    })),
  );
  return band ? <Band {...band} narrow={narrow} /> : null;
}

const styles = StyleSheet.create({
  band: {
    flex: 1,
    height: target.timer,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: target.timer / 2,
  },
  agitating: { borderWidth: 5 },
  pouring: { borderWidth: 2, borderStyle: 'dashed' },
  words: { flexShrink: 1 },
});
