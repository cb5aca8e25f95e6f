import { getBlob, putBlob } from './folder.web';
import type { IncomingFile, PickedFile, ReadableFile } from './types';

const readable = (blob: Blob): ReadableFile => ({
  size: blob.size,
  read: async (position, length) =>
    new Uint8Array(await blob.slice(position, position + length).arrayBuffer()),
});

export async function openPicked({ file }: PickedFile): Promise<IncomingFile> {
  if (!file) throw new Error('The browser did not hand it over.');
  return {
    ...readable(file),
    // Streamed into a new blob: given the file itself, a private window stores only its path.
    keepAs: async (name, mimeType) =>
      putBlob(name, await new Response(file.stream(), { headers: { 'Content-Type': mimeType } }).blob()),
  };
}

export const releasePicked = ({ uri }: PickedFile): void => URL.revokeObjectURL(uri);

/** Null if the file is gone. */
export async function openStored(name: string): Promise<ReadableFile | null> {
  const blob = await getBlob(name);
  return blob ? readable(blob) : null;
}

export const writeFile = (name: string, bytes: Uint8Array): Promise<void> =>
  putBlob(name, new Blob([bytes.slice()]));
