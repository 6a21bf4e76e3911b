import { Directory, File } from 'expo-file-system';
import { copyAsync, StorageAccessFramework } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { onStorage, Refusal } from '../../lib/refusal';
import { fileAt, fileSource } from './files';
import type { Exchange, Incoming } from './types';

/** The system does the copying, so none of the file passes through the app's memory. */
const cachedCopy = (file: File, path: string): Promise<File> =>
  onStorage('write', async () => {
    const copy = fileAt(path);
    copy.parentDirectory.create({ intermediates: true, idempotent: true });
    try {
      await file.copy(copy, { overwrite: true });
      // A provider that streams its file gives it a length of 0, and only the older call reads on.
      if (copy.size === 0) await copyAsync({ from: file.uri, to: copy.uri });
      return copy;
    } catch (error) {
      if (copy.exists) copy.delete();
      throw error;
    }
  });

const incoming = (file: File): Incoming => ({ ...fileSource(file), release: () => file.delete() });

/** Never replaces a file, and leaves no part of one. `before` has the addresses already there. */
async function copyInto(folder: Directory, before: Set<string>, file: File): Promise<void> {
  for (let number = 1; ; number += 1) {
    const name = number === 1 ? file.name : file.name.replace('.', `-${number}.`);
    const named = number === 1 ? file : await cachedCopy(file, `partial/${name}`);
    try {
      return await named.copy(folder);
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_DESTINATION_ALREADY_EXISTS') continue;
      const isPart = ({ uri }: { uri: string }): boolean => !before.has(uri) && uri.endsWith(name);
      folder.list().find(isPart)?.delete();
      throw new Refusal('photos.folderFailed', undefined, error);
    } finally {
      if (named !== file) named.delete();
    }
  }
}

async function share(paths: readonly string[]): Promise<void> {
  const [first, ...others] = paths.map(fileAt);
  if (!first) return;
  if (others.length === 0) return shareAsync(first.uri, { mimeType: first.type });

  // expo-sharing sends one file. react-native-share sends several, but only from the cache.
  const urls: string[] = [];
  for (const file of [first, ...others]) {
    urls.push((await cachedCopy(file, `exports/${file.name}`)).uri);
  }
  const { default: Share } = await import('react-native-share');
  await Share.open({ urls, type: 'image/*', failOnCancel: false });
}

let picks = 0;

export const exchange: Exchange = {
  async pick(mimeTypes) {
    const { result } = await File.pickFileAsync({ mimeTypes: [...mimeTypes] });
    // On Android each handle on a picked file leaks a descriptor, and some cannot seek.
    return result && incoming(await cachedCopy(result, `partial/picked-${(picks += 1)}.tmp`));
  },
  // The system's picker needs no permission, and leaves a copy in the cache.
  async pickPhoto() {
    const picker = await import('expo-image-picker');
    const { assets } = await picker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      // Each phone hands over HEIC as it is, unless told otherwise: an iPhone by this mode, and
      // Android by any quality under 1, at which it decodes the picture and encodes it again.
      preferredAssetRepresentationMode:
        picker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      quality: Platform.OS === 'android' ? 0.999 : 1,
    });
    return assets?.[0] ? incoming(new File(assets[0].uri)) : null;
  },
  captured: async (uri) => incoming(new File(uri)),
  share,
  async copyToFolder(paths) {
    // An iPhone's share sheet has Save to Files.
    if (Platform.OS === 'ios') return share(paths).then(() => false);
    const answer = await StorageAccessFramework.requestDirectoryPermissionsAsync();
    if (!answer.granted) return false;
    const folder = new Directory(answer.directoryUri);
    const before = new Set(folder.list().map(({ uri }) => uri));
    for (const path of paths) await copyInto(folder, before, fileAt(path));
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
