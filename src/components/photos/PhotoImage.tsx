import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { thumbnailPath, type Photo } from '../../lib/schema/photo';
import { useAppStore } from '../app/storeHooks';

/** Neither Android nor most browsers can show a TIFF, so its thumbnail stands in. */
function pathToShow({ output, sourcePath }: Photo, large: boolean): string {
  if (!output) return sourcePath;
  return large && output.format !== 'tiff' ? output.path : thumbnailPath(output.path);
}

/** Fills its parent with the photo. A missing thumbnail is made again. */
export function PhotoImage({
  photo,
  large = false,
}: {
  photo: Photo;
  large?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const { fileAddress, remakeThumbnail } = store.getState();
    const path = pathToShow(photo, large);
    let wanted = true;
    const found = fileAddress(path).then(
      async (address) =>
        address ?? remakeThumbnail(photo, () => wanted).then(() => fileAddress(path)),
    );
    void found.then((address) => wanted && setUri(address?.uri));
    return () => {
      wanted = false;
      void found.then((address) => address?.release());
    };
  }, [photo, large, store]);

  return uri ? (
    <Image
      source={{ uri }}
      accessibilityLabel={t('photos.photo')}
      contentFit={large ? 'contain' : 'cover'}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
