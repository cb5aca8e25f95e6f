import { randomUUID } from 'expo-crypto';
import { freeMixName } from '@/lib/music/mixNames';
import { matchPlaylist, type Candidate } from '@/lib/music/playlist';
import { stemOf, tidyTag } from '@/lib/music/trackText';
import type { Importer } from '@/services/audio/tracks';
import type { PickedFile } from '@/services/audio/tracks/types';
import { musicLimits, type Track } from '@/types/music';
import type { AppThunk } from '../types';
import type { Outcome } from './importFiles';
import { mixSaved } from './rules';
import type { PlaylistReport } from './slice';

/** This import's files come first. A track added by format 1 has no file name, so its title stands in. */
const candidatesOf = (outcomes: Outcome[], tracks: Track[]): Candidate[] => [
  ...outcomes.flatMap((file) =>
    'track' in file ? { id: file.track.id, path: `${file.folder}/${file.name}` } : [],
  ),
  ...tracks.map(({ id, fileName, title }) => ({
    id,
    path: fileName ?? `${title.replace(/[\\/]/g, '_')}.audio`,
  })),
];

/** Makes a mix of an m3u. It never changes a mix that is there, and rejects with the cause if it makes none. */
export const importPlaylist =
  (importer: Importer, picked: PickedFile, outcomes: Outcome[]): AppThunk<Promise<PlaylistReport>> =>
  async (dispatch, getState) => {
    const entries = await importer.readPlaylist(await importer.openPicked(picked, 0));
    if (entries.length === 0) throw new Error('The playlist is empty.');
    const { tracks, mixes } = getState().data;
    const match = matchPlaylist({ entries, folder: picked.folder }, candidatesOf(outcomes, tracks));
    const { trackIds } = match;
    const missing = match.missing.map((name) => tidyTag(name));
    if (trackIds.length === 0)
      throw new Error(`None of its tracks is in your list, such as ${missing[0]}. Add them with it.`);

    const same = mixes.find((mix) => mix.trackIds.join() === trackIds.join());
    if (same) return { name: same.name, count: trackIds.length, missing, isNew: false };
    if (mixes.length >= musicLimits.mixes)
      throw new Error(`There is room for only ${musicLimits.mixes} mixes.`);
    const name = freeMixName(stemOf(picked.name), mixes);
    dispatch(mixSaved({ id: randomUUID(), name, trackIds }));
    return { name, count: trackIds.length, missing, isNew: true };
  };
