import { sum } from '@/lib/numbers';
import type { Track } from '@/types/music';
import { saveData, storageProblem } from '../app/storage';
import { keptTracks } from '../backup/undo';
import type { AppThunk } from '../types';
import { tracksRemoved } from './rules';
import { folderSurveyed, problemMet } from './slice';

export const filesOf = ({ fileUri, cover }: Track): string[] => (cover ? [fileUri, cover] : [fileUri]);

/** Of these files, the ones that no track names. */
function unlistedOf(names: Iterable<string>, tracks: Track[]): string[] {
  const listed = new Set(tracks.flatMap(filesOf));
  return [...names].filter((name) => !listed.has(name));
}

/** Shows a failure on the Music screen. */
export const reportProblem =
  (lead: string, error: unknown): AppThunk =>
  (dispatch) =>
    void dispatch(problemMet(`${lead} ${storageProblem(error)}`));

/** Compares the list with the files: marks missing tracks, and measures the space used. */
export const surveyFiles =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { trackFiles }) => {
    try {
      // Only tracks listed before the folder was read can be missing from it.
      const { tracks } = getState().data;
      const sizes = await trackFiles.listFiles();
      const kept = await dispatch(keptTracks());
      const { data } = getState();
      const stillListed = new Set(data.tracks);
      const missing = tracks.filter((track) => stillListed.has(track) && !sizes.has(track.fileUri));
      const unlisted = unlistedOf(sizes.keys(), [...data.tracks, ...kept]);
      dispatch(
        folderSurveyed({
          missingIds: missing.map(({ id }) => id),
          usedBytes: sum([...sizes.values()]),
          unlisted: { count: unlisted.length, bytes: sum(unlisted.map((name) => sizes.get(name) ?? 0)) },
        }),
      );
    } catch (error) {
      dispatch(reportProblem('Your music files could not be read.', error));
    }
  };

/** A file stays while any track names it, including one that Undo restore would bring back. */
export const deleteIfUnlisted =
  (names: Iterable<string>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { trackFiles }) => {
    const kept = await dispatch(keptTracks());
    await trackFiles.deleteFiles(unlistedOf(names, [...getState().data.tracks, ...kept]));
  };

const deleteThenSurvey =
  (remove: () => Promise<void>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await remove().catch((error) => dispatch(reportProblem('A file could not be deleted.', error)));
    await dispatch(surveyFiles());
  };

/** Files go even if the list cannot be saved, since that is how a full disk gets its room back. */
export const removeTracks =
  (tracks: Track[]): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(tracksRemoved(tracks.map(({ id }) => id)));
    await dispatch(deleteThenSurvey(() => dispatch(deleteIfUnlisted(tracks.flatMap(filesOf)))));
    await dispatch(saveData());
  };

export const deleteUnlistedFiles =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { trackFiles }) =>
    dispatch(deleteThenSurvey(async () => dispatch(deleteIfUnlisted((await trackFiles.listFiles()).keys()))));

export const deleteAllMusic =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { trackFiles }) =>
    dispatch(deleteThenSurvey(trackFiles.deleteAllFiles));

export const coverUrlOf =
  (cover: string): AppThunk<Promise<string | null>> =>
  (_dispatch, _getState, { trackFiles }) =>
    trackFiles.fileUrl(cover);
