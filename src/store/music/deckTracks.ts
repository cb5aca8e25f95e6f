import type { DeckTrack } from '@/services/audio/sound/deck';
import { QUEUE_WINDOW, tracksFrom } from '@/lib/music/queue';
import type { Track } from '@/types/music';
import type { AppThunk, RootState } from '../types';
import { surveyFiles } from '../library/files';
import { selectQueue } from '../library/selectors';

export const tracksAhead = (state: RootState, id: string): Track[] =>
  tracksFrom(selectQueue(state), id, {
    direction: 1,
    count: QUEUE_WINDOW.ahead,
    wraps: state.data.player.repeat !== 'off',
  });

export const tracksBehind = (state: RootState, id: string): Track[] =>
  tracksFrom(selectQueue(state), id, { direction: -1, count: QUEUE_WINDOW.behind, wraps: false }).reverse();

/** The tracks as a player takes them. If a file is gone, the tracks are marked and it resolves to null. */
export const checkedTracks =
  (tracks: Track[]): AppThunk<Promise<DeckTrack[] | null>> =>
  async (dispatch, _getState, { audio }) => {
    const found = await Promise.all(
      tracks.map(async ({ id, fileUri, title, artist, cover }) => {
        const url = await audio.fileUrl(fileUri);
        const artworkUrl = (cover && (await audio.fileUrl(cover))) || undefined;
        return url === null ? [] : [{ id, url, details: { title, artist, artworkUrl } }];
      }),
    );
    if (found.every((track) => track.length > 0)) return found.flat();
    await dispatch(surveyFiles());
    return null;
  };
