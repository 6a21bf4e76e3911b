import type { Chunks, Source } from '../../lib/source';

/** The app's own files, by relative path. `exports/` and `partial/` hold nothing that must last. */
export interface Files {
  /** Adds or replaces a file. If it fails, nothing half-written is left. */
  write(path: string, chunks: Chunks): Promise<void>;
  /** Null if there is no such file. */
  open(path: string): Promise<Source | null>;
  /** Removes a file or a folder, if it is there. */
  remove(path: string): Promise<void>;
  /** An address for showing the file, valid until it is released. Null if there is no such file. */
  address(path: string): Promise<{ uri: string; release(): void } | null>;
}

/** A file from outside the app. */
export interface Incoming extends Source {
  /** Removes any copy that was made in order to read it. */
  release(): void;
}

/** The ways in and out of the app. */
export interface Exchange {
  /** Null if the user cancels. */
  pick(mimeTypes: readonly string[]): Promise<Incoming | null>;
  /** Picks from the photo library, which turns HEIC into JPEG. A browser offers its files. */
  pickPhoto(): Promise<Incoming | null>;
  /** The picture that a camera has left at this address. */
  captured(uri: string): Promise<Incoming>;
  share(paths: readonly string[]): Promise<void>;
  /** Resolves to false where the system shows the outcome itself, or the user cancels. */
  copyToFolder(paths: readonly string[]): Promise<boolean>;
  addToGallery(paths: readonly string[]): Promise<boolean>;
}
