import type { AudioMetadata } from 'expo-audio';
import type { QueuedTrack } from '@/lib/music/queue';
import type { Shuffle } from '@/types/music';
import { fileUrl } from '../tracks/folder';

export interface DeckTrack {
  id: string;
  url: string;
  details: AudioMetadata;
  /** The lap that it was queued for. */
  shuffle: Shuffle | null;
}

/** The tracks as a player takes them, and the ids of those that were left out because their file is gone. */
export async function locate(queued: QueuedTrack[]): Promise<{ tracks: DeckTrack[]; missingIds: string[] }> {
  const missingIds: string[] = [];
  const found = await Promise.all(
    queued.map(async ({ track: { id, fileUri, title, artist, cover }, shuffle }) => {
      const url = await fileUrl(fileUri);
      if (url === null) missingIds.push(id);
      const artworkUrl = (cover && (await fileUrl(cover))) || undefined;
      return url === null ? [] : [{ id, url, shuffle, details: { title, artist, artworkUrl } }];
    }),
  );
  return { tracks: found.flat(), missingIds };
}
