import JSZip from 'jszip';

import { joined } from '../source';

export interface Entry {
  readonly name: string;
  load(): Promise<Uint8Array>;
}

const BATCH_BYTES = 512 * 1024;

/**
 * Writes a zip a piece at a time. jszip streams its input only on Node, so each file is given to it
 * as a promise that is kept when its turn comes: one file is in memory at a time. Nothing is
 * compressed, as the pictures already are.
 */
export async function* writeZip(entries: readonly Entry[]): AsyncGenerator<Uint8Array> {
  const zip = new JSZip();
  const starters = new Map<string, () => void>();
  for (const { name, load } of entries) {
    zip.file(
      name,
      new Promise<Uint8Array>((resolve, reject) =>
        starters.set(name, () => void load().then(resolve, reject)),
      ),
      { createFolders: false },
    );
  }
  const stream = zip.generateInternalStream({ type: 'uint8array', streamFiles: true });
  // The stream has what it needs, and the zip would otherwise keep every file that has been loaded.
  for (const { name } of entries) zip.remove(name);

  const batch: Uint8Array[] = [];
  let size = 0;
  let settle: { resolve(ended: boolean): void; reject(error: Error): void } | undefined;
  const outcome: { ended: boolean; error?: Error } = { ended: false };
  stream
    .on('data', (chunk, { currentFile }) => {
      starters.get(currentFile ?? '')?.();
      starters.delete(currentFile ?? '');
      batch.push(chunk);
      size += chunk.length;
      if (size < BATCH_BYTES) return;
      stream.pause();
      settle?.resolve(false);
    })
    .on('end', () => settle?.resolve((outcome.ended = true)))
    .on('error', (error) => settle?.reject((outcome.error = error)));

  while (!outcome.ended || batch.length > 0) {
    if (outcome.error) throw outcome.error;
    if (!outcome.ended) {
      await new Promise((resolve, reject) => {
        settle = { resolve, reject };
        stream.resume();
      });
    }
    size = 0;
    yield await joined(batch.splice(0));
  }
}
