import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The picker's own copy, so deleting it leaves the trainee's file alone. */
export interface PickedCopy {
  size: number;
  bytes(): Promise<Uint8Array>;
  delete(): void;
}

export const openPicked = ({ uri }: DocumentPickerAsset): PickedCopy => new File(uri);
