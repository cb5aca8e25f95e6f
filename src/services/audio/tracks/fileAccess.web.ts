import { getBlob, putBlob } from './folder.web';
import type { IncomingFile, PickedFile, ReadableFile } from './types';

const readable = (blob: Blob): ReadableFile => ({
  size: blob.size,
  read: async (position, length) =>
    new Uint8Array(await blob.slice(position, position + length).arrayBuffer()),
});

/** Each read of a file is a slow trip to another process, so one of a song's size is read once. */
const READ_ONCE_BYTES = 12_000_000;

/** What is stored is always a new blob: given the file itself, a private window keeps only its path. */
export async function openPicked({ file }: PickedFile): Promise<IncomingFile> {
  if (!file) throw new Error('The browser did not hand it over.');
  if (file.size > READ_ONCE_BYTES)
    return {
      ...readable(file),
      keepAs: async (name, type) =>
        putBlob(name, await new Response(file.stream(), { headers: { 'Content-Type': type } }).blob()),
    };
  const bytes = new Uint8Array(await file.arrayBuffer());
  return {
    size: bytes.length,
    read: async (position, length) => bytes.subarray(position, position + length),
    keepAs: (name, type) => putBlob(name, new Blob([bytes], { type })),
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
