import type { DocumentPickerAsset } from 'expo-document-picker';

export type PickedAudio = DocumentPickerAsset;

/** A picked file on its way into the tracks folder. It is read in pieces, never whole. */
export interface IncomingFile {
  size: number;
  read(position: number, length: number): Promise<Uint8Array>;
  keepAs(name: string, mimeType: string): Promise<void>;
}

/** Bytes by name. */
export type FileSizes = Map<string, number>;
