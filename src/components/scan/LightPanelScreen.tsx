import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { channels } from '../../lib/scan/pixels';
import { useApp } from '../app/storeHooks';
import { UndoDelete } from '../photos/UndoDelete';
import { lightColour, WHITE_LIGHT } from '../theme/lightColours';
import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Card, Column, Row } from '../ui/layout';
import { Slider } from '../ui/Slider';

/** Makes this device the light under a negative, for another to photograph. */
export function LightPanelScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [light, setLight] = useState(WHITE_LIGHT);
  const [adjusting, setAdjusting] = useState(false);
  const keepPanelLit = useApp((state) => state.keepPanelLit);
  useEffect(() => keepPanelLit(), [keepPanelLit]);

  return (
    <View
      testID="light-panel"
      style={{ flex: 1, justifyContent: 'flex-end', backgroundColor: lightColour(light) }}
    >
      <Column style={{ padding: space.sm, paddingBottom: bottom + space.sm }}>
        <UndoDelete />
        {adjusting && (
          <Card>
            {channels.map((channel) => (
              <Slider
                key={channel}
                label={t(`scan.channels.${channel}`)}
                min={0}
                max={255}
                value={light[channel]}
                onChange={(value) => setLight((before) => ({ ...before, [channel]: value }))}
              />
            ))}
            <Button label={t('scan.panelWhite')} onPress={() => setLight(WHITE_LIGHT)} />
          </Card>
        )}
        <Row style={{ justifyContent: 'space-between' }}>
          <Button label={t('common.back')} onPress={() => navigation.goBack()} testID="nav-back" />
          <Button
            label={t(adjusting ? 'common.done' : 'scan.panelColour')}
            onPress={() => setAdjusting(!adjusting)}
          />
        </Row>
      </Column>
    </View>
  );
}
