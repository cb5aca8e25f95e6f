import { checkFileSize } from '@/lib/music/fileKinds';
import { tidyTag, titleFor } from '@/lib/music/trackText';
import type { Importer } from '@/services/audio/tracks';
import type { Description } from '@/services/audio/tracks/reading/describe';
import type { IncomingFile, PickedFile } from '@/services/audio/tracks/types';
import type { Track } from '@/types/music';
import type { AppThunk } from '../types';

/** A picked file that has been read, and the track that it would be. */
export interface Incoming extends Pick<Description, 'cover' | 'isCutShort' | 'encoding'> {
  picked: PickedFile;
  file: IncomingFile;
  mimeType: string;
  track: Track;
}

/** To the millisecond, or 0 if it is unknown. */
const storedLength = (seconds = 0): number =>
  seconds > 0 && seconds < Infinity ? Math.round(seconds * 1000) / 1000 : 0;

/** Reads a file without keeping it. It rejects with why the file cannot be a track, as a sentence. */
export async function inspect(importer: Importer, picked: PickedFile, slot: number): Promise<Incoming> {
  // Before any copying. Some providers report no size, so it is checked again once open.
  checkFileSize(picked.size);
  const file = await importer.openPicked(picked, slot);
  checkFileSize(file.size);
  if (file.size === 0) throw new Error('The file is empty.');
  const stored = await importer.identify(file, picked.name);
  if (!stored) throw new Error('It is not an audio file.');
  const { tags, cover, durationSec, isSilent, isCutShort, encoding } = await importer.describe(
    file,
    stored.name,
  );
  if (isSilent) throw new Error(isCutShort ? 'It is cut short before its sound begins.' : 'It has no sound.');
  const track: Track = {
    ...tags,
    id: stored.name,
    title: titleFor(tags.title, picked.name),
    fileUri: stored.name,
    fileName: tidyTag(picked.name),
    durationSec: storedLength(durationSec),
    ...(cover && { cover: cover.name }),
  };
  return { picked, file, mimeType: stored.mimeType, track, cover, isCutShort, encoding };
}

/** What lasts from one file of an import to the next. */
export interface ImportRun {
  importer: Importer;
  /** Loading a file in the player is slow, so an encoding that it has played is not tried again. */
  playedEncodings: Set<string>;
}

/** Copies the file into the tracks folder, and has the player load it, which gives any length that is lacking. */
export const storeFile =
  ({ importer, playedEncodings }: ImportRun, incoming: Incoming): AppThunk<Promise<Incoming>> =>
  async (_dispatch, _getState, { trackFiles }) => {
    const { file, mimeType, track, encoding } = incoming;
    await file.keepAs(track.fileUri, mimeType);
    if (encoding && playedEncodings.has(encoding)) return incoming;

    const playsForSec = await importer.checkPlayable((await trackFiles.fileUrl(track.fileUri)) ?? '');
    if (playsForSec === null) throw new Error('It is damaged, or in a format that this device cannot play.');
    if (encoding) playedEncodings.add(encoding);
    return { ...incoming, track: { ...track, durationSec: track.durationSec || storedLength(playsForSec) } };
  };
