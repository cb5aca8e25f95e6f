import { isClutter, isPlaylist } from '@/lib/music/fileKinds';
import { comparePlaces, inAlbumOrder } from '@/lib/music/importOrder';
import type { Importer } from '@/services/audio/tracks';
import type { PickedFile } from '@/services/audio/tracks/types';
import type { AppThunk } from '../types';
import { reportProblem, surveyFiles } from './files';
import { importFiles, refusal, type Outcome } from './importFiles';
import { importPlaylist } from './importPlaylist';
import { tracksArranged } from './rules';
import {
  importEnded,
  importProgressed,
  importStarted,
  type ImportReport,
  type PlaylistReport,
} from './slice';

/** Each of these holds a native player and a copy in the cache while it is checked. */
const FILES_AT_ONCE = 6;

function reportOf(outcomes: Outcome[], playlists: PlaylistReport[], total: number): ImportReport {
  const namesOf = (kind: Outcome['kind']): string[] =>
    outcomes.flatMap((file) => (file.kind === kind ? file.name : []));
  return {
    added: namesOf('added').length,
    relinked: namesOf('relinked').length,
    alreadyListed: namesOf('alreadyListed'),
    cutShort: outcomes.flatMap((file) =>
      'track' in file && file.isCutShort ? { name: file.name, durationSec: file.track.durationSec } : [],
    ),
    refused: [...outcomes]
      .sort(comparePlaces)
      .flatMap((file) => ('cause' in file ? { name: file.name, cause: file.cause } : [])),
    playlists,
    left: total - outcomes.length - playlists.length,
  };
}

/** A reset or a restore clears `importing`, which stops the import too. */
const isStopped: AppThunk<boolean> = (_dispatch, getState) =>
  getState().library.importing?.isStopping ?? true;

const importAll =
  (importer: Importer, picked: PickedFile[]): AppThunk<Promise<ImportReport>> =>
  async (dispatch) => {
    const sorted = [...picked].sort(comparePlaces);
    const audioFiles = sorted.filter(({ name }) => !isPlaylist(name));
    const run = { importer, playedEncodings: new Set<string>() };
    const outcomes: Outcome[] = [];
    for (let done = 0; done < audioFiles.length; done += FILES_AT_ONCE) {
      const files = audioFiles.slice(done, done + FILES_AT_ONCE);
      try {
        if (dispatch(isStopped)) continue;
        dispatch(importProgressed({ done, total: audioFiles.length, name: files[0]?.name ?? '' }));
        outcomes.push(...(await dispatch(importFiles(run, files))));
      } finally {
        files.forEach(importer.releasePicked);
      }
    }
    // Albums are known only once their tags have been read.
    const added = inAlbumOrder(outcomes.flatMap((file) => (file.kind === 'added' ? file : [])));
    dispatch(tracksArranged(added.map(({ track }) => track.id)));

    const playlists: PlaylistReport[] = [];
    for (const file of sorted.filter(({ name }) => isPlaylist(name))) {
      try {
        if (!dispatch(isStopped)) playlists.push(await dispatch(importPlaylist(importer, file, outcomes)));
      } catch (error) {
        outcomes.push(refusal(file, error));
      } finally {
        importer.releasePicked(file, 0);
      }
    }
    return reportOf(outcomes, playlists, picked.length);
  };

/** `pick` resolves to null if the trainee cancels, and otherwise to a way to list what they chose. */
const importPicked =
  (pick: () => Promise<(() => Promise<PickedFile[]>) | null>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { trackFiles }) => {
    let report: ImportReport | null = null;
    let hasStarted = false;
    try {
      const list = await pick();
      if (!list || getState().library.importing) return;
      hasStarted = true;
      dispatch(importStarted());
      const [importer, files] = await Promise.all([
        trackFiles.loadImporter(),
        list(),
        dispatch(surveyFiles()),
      ]);
      report = await dispatch(importAll(importer, files));
      await dispatch(surveyFiles());
    } catch (error) {
      dispatch(reportProblem('The files could not be opened.', error));
    } finally {
      if (hasStarted && getState().library.importing) dispatch(importEnded(report));
    }
  };

/** Opens the file picker, and adds the tracks and playlists that are chosen. */
export const importTracks =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { trackFiles }) =>
    dispatch(
      importPicked(async () => {
        const files = await trackFiles.pickAudioFiles();
        return files.length > 0 ? async () => files : null;
      }),
    );

const listFolder =
  (steps: Iterable<PickedFile[]>): AppThunk<Promise<PickedFile[]>> =>
  async (dispatch) => {
    const files: PickedFile[] = [];
    for (const step of steps) {
      for (const file of step) if (!isClutter(file)) files.push(file);
      dispatch(importProgressed({ done: 0, total: 0, name: step[0]?.folder ?? '' }));
      // Lets the screen draw, and a press of Stop arrive.
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (dispatch(isStopped)) break;
    }
    return files;
  };

/** Opens the folder picker, and adds the tracks and playlists in that folder and its subfolders. */
export const importFolder =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { trackFiles }) =>
    dispatch(
      importPicked(async () => {
        const steps = await trackFiles.pickAudioFolder();
        return steps && (() => dispatch(listFolder(steps)));
      }),
    );
