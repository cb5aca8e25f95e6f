import { clear, createStore, delMany, entries, get, set, type UseStore } from 'idb-keyval';
import type { FileSizes, IncomingFile, PickedAudio } from './types';

// IndexedDB keeps blobs on disk, so neither storing nor playing one loads it into memory.
const folder: UseStore = createStore('pull-up-coach-tracks', 'files');
const urls = new Map<string, string>();

function forgetUrl(name: string): void {
  URL.revokeObjectURL(urls.get(name) ?? '');
  urls.delete(name);
}

async function put(name: string, blob: Blob): Promise<void> {
  await set(name, blob, folder);
  forgetUrl(name);
}

/** Null if the file is gone. */
export async function fileUrl(name: string): Promise<string | null> {
  const blob = await get<Blob>(name, folder);
  if (!blob) return null;
  const url = urls.get(name) ?? URL.createObjectURL(blob);
  urls.set(name, url);
  return url;
}

export async function listFiles(): Promise<FileSizes> {
  return new Map((await entries<string, Blob>(folder)).map(([name, blob]) => [name, blob.size]));
}

export const writeFile = (name: string, bytes: Uint8Array): Promise<void> =>
  put(name, new Blob([bytes.slice()]));

export async function deleteFiles(names: string[]): Promise<void> {
  await delMany(names, folder);
  names.forEach(forgetUrl);
}

export async function deleteAllFiles(): Promise<void> {
  await clear(folder);
  [...urls.keys()].forEach(forgetUrl);
}

export async function openPicked<T>(
  { file, uri }: PickedAudio,
  take: (open: () => Promise<IncomingFile>) => Promise<T>,
): Promise<T> {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error('The browser did not hand it over.');
  return take(async () => ({
    size: file.size,
    read: async (position, length) =>
      new Uint8Array(await file.slice(position, position + length).arrayBuffer()),
    // Streamed into a new blob: given the file itself, a private window stores only its path.
    keepAs: async (name, mimeType) =>
      put(name, await new Response(file.stream(), { headers: { 'Content-Type': mimeType } }).blob()),
  }));
}
