import { Directory, File } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { Refusal } from '../../lib/refusal';
import { readAll, sourceOf } from '../../lib/source';
import { fileAt, fileSource } from './files';
import type { Exchange } from './types';

async function share(paths: readonly string[]): Promise<void> {
  const [first, ...others] = paths.map(fileAt);
  if (!first) return;
  if (others.length === 0) return shareAsync(first.uri, { mimeType: first.type });

  // expo-sharing sends one file. react-native-share sends several, but only from the cache.
  const urls: string[] = [];
  for (const file of [first, ...others]) {
    const copy = fileAt(`exports/${file.name}`);
    copy.parentDirectory.create({ intermediates: true, idempotent: true });
    await file.copy(copy, { overwrite: true });
    urls.push(copy.uri);
  }
  const { default: Share } = await import('react-native-share');
  await Share.open({ urls, type: 'image/*', failOnCancel: false });
}

export const exchange: Exchange = {
  async pick(mimeTypes) {
    const { result } = await File.pickFileAsync({ mimeTypes: [...mimeTypes] });
    return result && fileSource(result);
  },
  async captured(uri) {
    const file = new File(uri);
    const bytes = await readAll(fileSource(file));
    file.delete();
    return sourceOf(bytes);
  },
  share,
  async copyToFolder(paths) {
    // An iPhone's share sheet has Save to Files.
    if (Platform.OS === 'ios') return share(paths).then(() => false);
    const answer = await StorageAccessFramework.requestDirectoryPermissionsAsync();
    if (!answer.granted) return false;
    for (const file of paths.map(fileAt)) {
      const copy = new Directory(answer.directoryUri).createFile(file.name, file.type);
      try {
        copy.write(await file.bytes());
      } catch (error) {
        copy.delete();
        throw error;
      }
    }
    return true;
  },
  async addToGallery(paths) {
    const { Asset, requestPermissionsAsync } = await import('expo-media-library');
    const { granted } = await requestPermissionsAsync(true, []);
    if (!granted) throw new Refusal('photos.galleryRefused');
    for (const path of paths) await Asset.create(fileAt(path).uri);
    return true;
  },
};
