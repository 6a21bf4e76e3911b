import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Polyline, Svg } from 'react-native-svg';

import { channels } from '../../lib/scan/pixels';
import { positiveHistogram, type Analysis, type Curves } from '../../lib/scan/tone';
import { channelColours } from '../theme/lightColours';
import { useTheme } from '../theme/ThemeContext';
import { Section } from '../ui/layout';
import { EditSlider } from './EditSlider';
import type { Editing } from './useTreatment';

const BINS = 32;

interface Props {
  readonly editing: Editing;
  readonly analysis: Analysis;
  readonly curves: Curves;
}

function Histogram({ analysis, curves }: Omit<Props, 'editing'>): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  // Black-and-white has three lines only once it has been tinted.
  const neutral =
    curves.grey && [curves.g, curves.b].every((curve) => curve.join() === curves.r.join());
  const lines = neutral ? (['g'] as const) : channels;
  const bars = lines.map((channel) => positiveHistogram(analysis, curves, channel, BINS));
  const tallest = Math.max(1, ...bars.flat());
  return (
    <View accessible role="img" aria-label={t('editor.histogram')} testID="editor-histogram">
      <Svg width="100%" height={64} viewBox="0 0 310 64" preserveAspectRatio="none">
        {lines.map((channel, index) => (
          <Polyline
            key={channel}
            fill="none"
            stroke={neutral ? colours.text : channelColours[channel]}
            strokeWidth={1.5}
            points={bars[index]
              ?.map((count, bin) => `${bin * 10},${63 - (62 * count) / tallest}`)
              .join(' ')}
          />
        ))}
      </Svg>
    </View>
  );
}

export function ToneControls({ editing, ...histogram }: Props): ReactElement {
  const { t } = useTranslation();
  const { edits } = editing.shown;
  return (
    <>
      <Section title={t('editor.tone')} gap="xs">
        <Histogram {...histogram} />
        {(['brightness', 'contrast', 'shadows', 'highlights'] as const).map((name) => (
          <EditSlider
            key={name}
            editing={editing}
            label={t(`editor.${name}`)}
            value={edits[name]}
            apply={(value) => ({ [name]: value })}
          />
        ))}
      </Section>
      <Section title={t('editor.balance')} gap="xs">
        {channels.map((channel) => (
          <EditSlider
            key={channel}
            editing={editing}
            label={t(`scan.channels.${channel}`)}
            value={edits.gains[channel]}
            apply={(value) => ({ gains: { ...edits.gains, [channel]: value } })}
          />
        ))}
      </Section>
    </>
  );
}
