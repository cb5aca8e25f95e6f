import { clear, createStore, delMany, get, getMany, keys, set, type UseStore } from 'idb-keyval';
import type { FileSizes } from './types';

// IndexedDB keeps blobs on disk, so neither storing nor playing one loads it into memory.
const folder: UseStore = createStore('pull-up-coach-tracks', 'files');
const urls = new Map<string, string>();
/** A name always has the same content, and fetching thousands of blobs for their sizes is slow. */
const knownSizes: FileSizes = new Map();

function forgetUrl(name: string): void {
  URL.revokeObjectURL(urls.get(name) ?? '');
  urls.delete(name);
}

export const getBlob = (name: string): Promise<Blob | undefined> => get<Blob>(name, folder);

export async function putBlob(name: string, blob: Blob): Promise<void> {
  await set(name, blob, folder);
  knownSizes.set(name, blob.size);
  forgetUrl(name);
}

/** Null if the file is gone. */
export async function fileUrl(name: string): Promise<string | null> {
  const blob = await getBlob(name);
  if (!blob) return null;
  const url = urls.get(name) ?? URL.createObjectURL(blob);
  urls.set(name, url);
  return url;
}

export async function listFiles(): Promise<FileSizes> {
  const names = await keys<string>(folder);
  const unknown = names.filter((name) => !knownSizes.has(name));
  const blobs = await getMany<Blob | undefined>(unknown, folder);
  unknown.forEach((name, at) => knownSizes.set(name, blobs[at]?.size ?? 0));
  return new Map(names.map((name) => [name, knownSizes.get(name) ?? 0]));
}

export async function deleteFiles(names: string[]): Promise<void> {
  await delMany(names, folder);
  names.forEach(forgetUrl);
}

export async function deleteAllFiles(): Promise<void> {
  await clear(folder);
  [...urls.keys()].forEach(forgetUrl);
}
