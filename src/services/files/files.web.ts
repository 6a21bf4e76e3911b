import type { Source } from '../../lib/source';
import type { Files } from './types';

/** The folder that holds `path` in the browser's private file system, and the name within it. */
async function locate(path: string): Promise<[FileSystemDirectoryHandle, string]> {
  const root = await navigator.storage.getDirectory();
  const [first = '', name] = path.split('/');
  return name ? [await root.getDirectoryHandle(first, { create: true }), name] : [root, first];
}

function unlessMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export async function storedFile(path: string): Promise<File | null> {
  const [folder, name] = await locate(path);
  const file = await folder.getFileHandle(name).then((handle) => handle.getFile(), unlessMissing);
  // A file is empty until its first write is complete.
  return file?.size ? file : null;
}

export function blobSource(blob: Blob): Source {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

export const files: Files = {
  async write(path, chunks) {
    const [folder, name] = await locate(path);
    const handle = await folder.getFileHandle(name, { create: true });
    let stream: FileSystemWritableFileStream | undefined;
    try {
      stream = await handle.createWritable();
      for await (const chunk of chunks) await stream.write(chunk as Uint8Array<ArrayBuffer>);
      await stream.close();
    } catch (error) {
      await stream?.abort().catch(() => undefined);
      if ((await handle.getFile()).size === 0) await folder.removeEntry(name);
      throw error;
    }
  },
  async open(path) {
    const file = await storedFile(path);
    return file && blobSource(file);
  },
  async remove(path) {
    const [folder, name] = await locate(path);
    await folder.removeEntry(name, { recursive: true }).catch(unlessMissing);
  },
  async address(path) {
    const file = await storedFile(path);
    const uri = file && URL.createObjectURL(file);
    return uri ? { uri, release: () => URL.revokeObjectURL(uri) } : null;
  },
};
