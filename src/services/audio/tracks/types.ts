/** A file that the trainee chose, alone or in a folder. */
export interface PickedFile {
  name: string;
  /** The path to it from the chosen folder's parent, such as "Music/Album". Empty for a file chosen alone. */
  folder: string;
  uri: string;
  /** Some providers give none, or 0. */
  size?: number;
  /** The browser's handle on it. */
  file?: File;
  /** The picker made this copy for the app. Any other file is the trainee's own, and is only ever read. */
  isPickerCopy?: boolean;
}

/** Read in pieces, so that a large file needs little memory. */
export interface ReadableFile {
  size: number;
  read(position: number, length: number): Promise<Uint8Array>;
}

/** A picked file on its way into the tracks folder. */
export interface IncomingFile extends ReadableFile {
  keepAs(name: string, mimeType: string): Promise<void>;
}

/** Bytes by name. */
export type FileSizes = Map<string, number>;
