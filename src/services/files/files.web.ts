import { Refusal } from '../../lib/refusal';
import type { Source } from '../../lib/source';
import type { Files } from './types';

/** A page has no files over plain HTTP, nor in some browsers' private windows. */
async function privateFolder(): Promise<FileSystemDirectoryHandle> {
  try {
    return await navigator.storage.getDirectory();
  } catch (error) {
    const lasting = !isSecureContext || (error as Error).name === 'SecurityError';
    throw lasting ? new Refusal('errors.noFiles', undefined, error) : error;
  }
}

/** The folder that holds `path` in the browser's private file system, and the name within it. */
async function locate(path: string): Promise<[FileSystemDirectoryHandle, string]> {
  const root = await privateFolder();
  const [first = '', name] = path.split('/');
  return name ? [await root.getDirectoryHandle(first, { create: true }), name] : [root, first];
}

function unlessMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  if (error instanceof Refusal && error.key === 'errors.noFiles') return null;
  throw error;
}

export async function storedFile(path: string): Promise<File | null> {
  const file = await locate(path)
    .then(async ([folder, name]) => (await folder.getFileHandle(name)).getFile())
    .catch(unlessMissing);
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
      // A stream that has failed may refuse this for the same cause, which is thrown below.
      await Promise.allSettled([stream?.abort()]);
      if ((await handle.getFile()).size === 0) await folder.removeEntry(name);
      throw error;
    }
  },
  async open(path) {
    const file = await storedFile(path);
    return file && blobSource(file);
  },
  async remove(path) {
    await locate(path)
      .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
      .catch(unlessMissing);
  },
  async address(path) {
    const file = await storedFile(path);
    const uri = file && URL.createObjectURL(file);
    return uri ? { uri, release: () => URL.revokeObjectURL(uri) } : null;
  },
};
