/** What `FormData.append` takes as a file on this platform. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** Paths are plain and absolute, never `file://` addresses. */
export type FileService = {
  /** Kept by the system. Its path changes between updates on iOS. */
  readonly documentsFolder: string;
  /** The system may empty it while the app is closed. */
  readonly cacheFolder: string;
  exists(path: string): Promise<boolean>;
  /** In bytes. Rejects if the file is missing. */
  size(path: string): Promise<number>;
  /** The names in a folder; none if it is missing. */
  list(folder: string): Promise<string[]>;
  /** Makes parents too. An existing folder is fine. */
  makeFolder(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Rejects if `to` exists. */
  copy(from: string, to: string): Promise<void>;
  /** Rejects if `to` exists. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. A missing one is fine. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  audioUploadPart(path: string): Promise<UploadPart>;
};

/** `path` is where `unpack` puts the entry. `size` is the archive's own claim. */
export type ZipEntry = { path: string; size: number };

/** `fraction` runs from 0 to 1. */
export type OnProgress = (fraction: number) => void;

export type ZipService = {
  /** Puts the folder's contents at the root of a new zip. */
  pack(folder: string, zipPath: string, onProgress: OnProgress): Promise<void>;
  /** Rejects if the file is no readable zip. */
  list(zipPath: string): Promise<ZipEntry[]>;
  /** Unpacks everything into a new folder. Rejects on damage, leaving a part. */
  unpack(
    zipPath: string,
    folder: string,
    onProgress: OnProgress,
  ): Promise<void>;
};

/** The system's file dialogs. */
export type DocumentsService = {
  /** Copies the zip the user picks to the new file `to`. False on Cancel. */
  pickZip(to: string): Promise<boolean>;
  /** Saves a copy under the file's own name. False on Cancel. */
  saveZip(path: string): Promise<boolean>;
};

/** Both resolve false if the sheet was dismissed. True does not prove delivery. */
export type ShareSheetService = {
  /** `path` lies in the cache folder and has the name that the receiver sees. */
  sendFile(path: string, mimeType: string): Promise<boolean>;
  sendText(text: string): Promise<boolean>;
};
