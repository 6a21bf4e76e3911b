import { useIsFocused, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Photo } from '../../lib/schema/photo';
import { sortedBy } from '../../lib/sortedBy';
import { Page } from '../app/Page';
import { useApp, useFormat } from '../app/storeHooks';
import { useWaitingFrames } from '../scan/useWaitingFrames';
import { space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { useScrollProps } from '../ui/Scroll';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PhotoActions } from './PhotoActions';
import { PhotoImage } from './PhotoImage';

interface TileProps {
  readonly photo: Photo;
  /** Undefined unless photos are being selected. */
  readonly selected?: boolean;
  readonly onSelect: () => void;
}

function Tile({ photo, selected, onSelect }: TileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { colours } = useTheme();
  const at = Date.parse(photo.createdAt);
  const frame = photo.frameNo === null ? null : t('scan.frame', { frame: photo.frameNo });
  const caption = photo.output ? frame : t('photos.unconverted');
  const open = (): void =>
    navigation.navigate(photo.output ? 'Photo' : 'Editor', { photoId: photo.id });

  return (
    <Touchable
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      label={[caption ?? t('photos.photo'), format.date(at), format.time(at)].join(', ')}
      onPress={selected === undefined ? open : onSelect}
      onLongPress={onSelect}
      testID={photo.output ? 'photo' : 'photo-unconverted'}
      style={styles.tile}
    >
      <View style={[styles.picture, { backgroundColor: colours.surface }]}>
        <PhotoImage photo={photo} />
        {selected && (
          <View style={[styles.tick, { backgroundColor: colours.accentFill }]}>
            <Icon icon={Check} tone="onAccentFill" />
          </View>
        )}
        {caption !== null && (
          <Text variant="tiny" centred style={{ backgroundColor: colours.surface }}>
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function PhotosScreen(): ReactElement {
  const { t } = useTranslation();
  const { photos: all } = useApp((state) => state.library);
  const inView = useIsFocused();
  useWaitingFrames();
  const photos = useMemo(
    () =>
      sortedBy(
        all.filter(({ deletedAt }) => !deletedAt),
        ({ createdAt }) => createdAt,
      ).reverse(),
    [all],
  );
  const [ids, setIds] = useState<readonly string[] | null>(null);
  if (ids && (!inView || photos.length === 0)) setIds(null);
  const selected = ids && photos.filter(({ id }) => ids.includes(id));
  const toggle = (id: string): void =>
    setIds((before) =>
      before?.includes(id) ? before.filter((each) => each !== id) : [...(before ?? []), id],
    );

  return (
    <Page
      tabRoot
      title={selected ? t('photos.selected', { number: selected.length }) : t('common.tabs.photos')}
      action={
        photos.length > 0 && (
          <Button
            label={t(ids ? 'common.done' : 'photos.select')}
            onPress={() => setIds(ids ? null : [])}
          />
        )
      }
      footer={selected && <PhotoActions photos={selected} onDelete={() => setIds(null)} />}
    >
      <FlatList
        {...useScrollProps()}
        data={photos}
        extraData={ids}
        numColumns={3}
        initialNumToRender={6}
        windowSize={5}
        renderItem={({ item }) => (
          <Tile photo={item} selected={ids?.includes(item.id)} onSelect={() => toggle(item.id)} />
        )}
        ListEmptyComponent={<EmptyState testID="photos-empty">{t('photos.empty')}</EmptyState>}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  tile: { width: '33.33%', aspectRatio: 1, padding: 2 },
  picture: { flex: 1, justifyContent: 'flex-end' },
  tick: { position: 'absolute', top: space.xs, right: space.xs, padding: 2, borderRadius: 13 },
});
