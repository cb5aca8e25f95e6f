import { fingerprintOf } from '@/db/fingerprint';
import { deviceParts } from '@/types/backup';
import type { Track } from '@/types/music';
import { replaceData } from '../app/storage';
import type { AppThunk, RootState } from '../types';

export const selectHasChangedSinceRestore = ({ app, data }: RootState): boolean =>
  app.lastRestore?.fingerprint !== fingerprintOf(data);

/** Brings back what the latest restore replaced. When it rejects, nothing has changed. */
export const undoRestore =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database }) => {
    const { kept } = database.generations;
    const latest = kept.at(-1);
    if (!latest) throw new Error('The replaced data is no longer kept.');
    const earlier = await database.enqueue(() => database.readWhole(latest));
    const device = Object.fromEntries(deviceParts.map((name) => [name, getState().data[name]]));
    await dispatch(replaceData({ ...earlier, ...device }, 'restore', kept.slice(0, -1)));
  };

/** Tracks that an undo would bring back, whose files must therefore stay. */
export const keptTracks =
  (): AppThunk<Promise<Track[]>> =>
  async (_dispatch, _getState, { database }) => {
    const tracks: Track[] = [];
    for (const kept of database.generations.kept) {
      tracks.push(...(await database.enqueue(() => database.readWhole(kept, 'tracks'))).tracks);
    }
    return tracks;
  };
