import type { AppThunk } from '../types';
import { tagsReread, type RereadTags } from './rules';
import { trackFaulted } from './slice';

const TRACKS_PER_WRITE = 25;

/**
 * Reads the tags of tracks that have no `gainDb` yet, as format 1 left them, one at a time so that the app
 * stays quick. A file that cannot be read now is tried again at the next launch.
 */
export const rereadOldTags =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { trackFiles }) => {
    const unread = getState().data.tracks.filter(({ gainDb }) => gainDb === undefined);
    if (unread.length === 0) return;
    const stored = await trackFiles.listFiles();
    const present = unread.filter(({ fileUri }) => stored.has(fileUri));
    if (present.length === 0) return;

    const { openStored, describe } = await trackFiles.loadImporter();
    async function reread(fileUri: string, id: string): Promise<RereadTags[]> {
      const file = await openStored(fileUri);
      if (!file) return [];
      const { tags, durationSec, isSilent } = await describe(file, fileUri);
      if (!isSilent) return [{ fileUri, ...tags, ...(durationSec && { durationSec }) }];
      dispatch(trackFaulted(id));
      return [];
    }

    for (let from = 0; from < present.length; from += TRACKS_PER_WRITE) {
      const found: RereadTags[] = [];
      for (const { fileUri, id } of present.slice(from, from + TRACKS_PER_WRITE))
        found.push(...(await reread(fileUri, id).catch(() => [])));
      if (found.length > 0) dispatch(tagsReread(found));
    }
  };
