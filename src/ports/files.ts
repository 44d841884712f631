/** `temporary` can be emptied by the system. The other directories are permanent. */
export type StorageDirectory = "images" | "snapshots" | "state" | "temporary";
export type StoredFile = { directory: StorageDirectory; name: string };

export type ReadableFile = {
  name: string;
  /** In bytes. */
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
};

export type FileWriter = {
  write(bytes: Uint8Array): Promise<void>;
  /** Replaces the file with the written bytes. Until then, readers see its previous content. */
  commit(): Promise<void>;
  discard(): Promise<void>;
};

/** The app's private storage. */
export type FileStore = {
  list(directory: StorageDirectory): Promise<string[]>;
  /** Resolves to null if the file does not exist. */
  open(file: StoredFile): Promise<ReadableFile | null>;
  /** A URI that image views and the image encoder can load, or null if the file does not exist. */
  getUri(file: StoredFile): Promise<string | null>;
  createWriter(file: StoredFile): Promise<FileWriter>;
  moveFromUri(uri: string, file: StoredFile): Promise<void>;
  /** Deletes the copy that the photo picker made, which still has its location data. */
  removeCacheCopy(uri: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  remove(file: StoredFile): Promise<void>;
};

export type PickedFile = ReadableFile & {
  /** Deletes the app's copy of the file. */
  release(): Promise<void>;
};

/** Exchanges files with other apps. */
export type Documents = {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves when the share sheet closes, whether or not the user saved the file. */
  shareFile(file: StoredFile, mimeType: string): Promise<void>;
};
