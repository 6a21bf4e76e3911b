import { PICTURE_TYPES } from '../../lib/scan/pictureFile';
import { blobSource, storedFile } from './files.web';
import type { Exchange, Incoming } from './types';

async function download(paths: readonly string[]): Promise<void> {
  for (const path of paths) {
    const file = await storedFile(path);
    if (!file) throw new Error(`${path} is missing`);
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(file),
      download: file.name,
    }).click();
    // A browser drops downloads that come in a burst of more than ten.
    if (paths.length > 10) await new Promise((resolve) => setTimeout(resolve, 150));
  }
}

const downloadOnly = (paths: readonly string[]): Promise<boolean> =>
  download(paths).then(() => false);

const incoming = (blob: Blob): Incoming => ({ ...blobSource(blob), release: () => undefined });

const pick: Exchange['pick'] = (mimeTypes) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mimeTypes.join(),
    });
    const answer = (): void => resolve(input.files?.[0] ? incoming(input.files[0]) : null);
    input.addEventListener('change', answer);
    input.addEventListener('cancel', answer);
    input.click();
  });

/** In a browser, every way out is a download. */
export const exchange: Exchange = {
  pick,
  pickPhoto: () => pick(PICTURE_TYPES),
  captured: async (uri) => incoming(await (await fetch(uri)).blob()),
  share: download,
  copyToFolder: downloadOnly,
  addToGallery: downloadOnly,
};
