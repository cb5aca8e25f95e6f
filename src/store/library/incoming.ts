import { checkFileSize } from '@/lib/music/fileKinds';
import { tidyTag, titleFor } from '@/lib/music/trackText';
import type { Importer } from '@/services/audio/tracks';
import type { Description } from '@/services/audio/tracks/reading/describe';
import type { IncomingFile, PickedFile } from '@/services/audio/tracks/types';
import type { Track } from '@/types/music';
import type { AppThunk } from '../types';

/** A picked file that has been read, and the track that it would be. */
export interface Incoming extends Pick<Description, 'cover' | 'isCutShort'> {
  picked: PickedFile;
  file: IncomingFile;
  mimeType: string;
  track: Track;
}

const isLength = (seconds?: number): seconds is number =>
  seconds !== undefined && seconds > 0 && seconds < Infinity;

/** Reads a file without keeping it. It rejects with why the file cannot be a track, as a sentence. */
export async function inspect(importer: Importer, picked: PickedFile, slot: number): Promise<Incoming> {
  // Before any copying. Some providers report no size, so it is checked again once open.
  checkFileSize(picked.size);
  const file = await importer.openPicked(picked, slot);
  checkFileSize(file.size);
  if (file.size === 0) throw new Error('The file is empty.');
  const stored = await importer.identify(file, picked.name);
  if (!stored) throw new Error('It is not an audio file.');
  const { tags, cover, durationSec, isSilent, isCutShort } = await importer.describe(file, stored.name);
  if (isSilent) throw new Error(isCutShort ? 'It is cut short before its sound begins.' : 'It has no sound.');
  const track: Track = {
    ...tags,
    id: stored.name,
    title: titleFor(tags.title, picked.name),
    fileUri: stored.name,
    fileName: tidyTag(picked.name),
    durationSec: isLength(durationSec) ? durationSec : 0,
    ...(cover && { cover: cover.name }),
  };
  return { picked, file, mimeType: stored.mimeType, track, cover, isCutShort };
}

/** Copies the file into the tracks folder and has the player load it, which also gives a length that is lacking. */
export const keep =
  (importer: Importer, incoming: Incoming): AppThunk<Promise<Incoming>> =>
  async (_dispatch, _getState, { audio }) => {
    const { file, mimeType, track } = incoming;
    await file.keepAs(track.fileUri, mimeType);
    const playsForSec = await importer.checkPlayable((await audio.fileUrl(track.fileUri)) ?? '');
    if (playsForSec === null) throw new Error('It is damaged, or in a format that this device cannot play.');
    const seconds = [track.durationSec, playsForSec].find(isLength) ?? 0;
    return { ...incoming, track: { ...track, durationSec: Math.round(seconds * 1000) / 1000 } };
  };
