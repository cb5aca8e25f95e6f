import type { DocumentPickerAsset } from 'expo-document-picker';
import type { PickedCopy } from './openPicked';

export function openPicked({ uri, file = new File([], '') }: DocumentPickerAsset): PickedCopy {
  return {
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    delete: () => URL.revokeObjectURL(uri),
  };
}
