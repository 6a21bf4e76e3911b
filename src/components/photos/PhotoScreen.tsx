import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { filmFormatNames } from '../../lib/schema/film';
import { outputFormatNames } from '../../lib/schema/settings';
import { Page } from '../app/Page';
import { useApp, useFormat } from '../app/storeHooks';
import { Button } from '../ui/Button';
import { Card, Fact } from '../ui/layout';
import { Scroll } from '../ui/Scroll';
import { PhotoActions } from './PhotoActions';
import { PhotoImage } from './PhotoImage';

export function PhotoScreen({
  route,
}: StaticScreenProps<{ photoId: string }>): ReactElement | null {
  const { photoId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const photo = useApp((state) => state.library.photos.find(({ id }) => id === photoId));
  if (!photo?.output) return null;
  const { width, height, bytes } = photo.output;
  const at = Date.parse(photo.createdAt);

  return (
    <Page
      title={photo.frameNo === null ? t('photos.photo') : t('scan.frame', { frame: photo.frameNo })}
      action={
        <Button
          label={t('photos.editAgain')}
          onPress={() => navigation.navigate('Editor', { photoId })}
          testID="photo-edit"
        />
      }
      footer={<PhotoActions photos={[photo]} onDelete={() => navigation.goBack()} />}
    >
      <Scroll padded>
        <View style={{ aspectRatio: Math.max(0.75, width / height) }}>
          <PhotoImage large photo={photo} />
        </View>
        <Card>
          <Fact name={t('scan.output')} value={outputFormatNames[photo.output.format]} />
          <Fact name={t('scan.format')} value={filmFormatNames[photo.format]} />
          <Fact name={t('scan.filmType')} value={t(`scan.filmTypes.${photo.filmType}`)} />
          <Fact name={t('photos.dimensions')} value={`${width} × ${height}`} />
          <Fact name={t('journal.date')} value={`${format.date(at)}, ${format.time(at)}`} />
          <Fact
            name={t('photos.fileSize')}
            value={
              bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${format.number(bytes / 1e6, 1)} MB`
            }
          />
        </Card>
      </Scroll>
    </Page>
  );
}
