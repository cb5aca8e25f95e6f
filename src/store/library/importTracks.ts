import type { IncomingFile, PickedAudio } from '@/services/audio/tracks/types';
import { sizeText, tidyTag, titleFor } from '@/lib/music/trackText';
import { groupDigits } from '@/training/wording';
import { musicLimits, type Track } from '@/types/music';
import { saveData, storageProblem } from '../app/storage';
import type { AppThunk, RootState } from '../types';
import { filesOf, reportProblem, surveyFiles, unlistedOf } from './files';
import { tracksRemoved, trackStored } from './rules';
import { importEnded, importProgressed, importStarted, type ImportReport } from './slice';

type Outcome = 'added' | 'relinked' | 'alreadyListed';

/** Another copy of a song may differ in length by this much. */
const SAME_LENGTH_SEC = 2;

function checkSize(bytes: number): void {
  if (bytes === 0) throw new Error('The file is empty.');
  if (bytes > musicLimits.fileBytes) throw new Error(`It is larger than ${sizeText(musicLimits.fileBytes)}.`);
}

/** The listed track that this one stands in for: the same file, or the same song with its file gone. */
const listedAs = ({ data, library }: RootState, track: Track): Track | undefined =>
  data.tracks.find(({ id, fileUri }) => fileUri === track.fileUri || id === track.id) ??
  data.tracks.find(
    ({ id, title, artist = track.artist, durationSec }) =>
      library.faults[id] === 'missing' &&
      title === track.title &&
      artist === track.artist &&
      Math.abs(durationSec - track.durationSec) <= SAME_LENGTH_SEC,
  );

const listTrack =
  (track: Track): AppThunk<Promise<Outcome>> =>
  async (dispatch, getState) => {
    const listed = listedAs(getState(), track);
    if (!listed && getState().data.tracks.length >= musicLimits.tracks)
      throw new Error(`The list is full at ${groupDigits(musicLimits.tracks)} tracks.`);
    dispatch(trackStored(listed ? { ...listed, ...track, id: listed.id } : track));
    if (await dispatch(saveData())) return listed ? 'relinked' : 'added';

    const cause = getState().app.saveError ?? 'The track list could not be saved.';
    dispatch(listed ? trackStored(listed) : tracksRemoved([track.id]));
    throw new Error(cause);
  };

/** Adds the whole track or nothing. It rejects with the cause, as a sentence. */
const importFile =
  (file: IncomingFile, pickedName: string): AppThunk<Promise<Outcome>> =>
  async (dispatch, getState, { audio }) => {
    checkSize(file.size);
    const { identify, readTags } = await audio.loadTagReader();
    const stored = await identify(file, pickedName);
    if (!stored) throw new Error('It is not an mp3, m4a, aac, wav, flac, ogg or opus file.');
    const { name, mimeType } = stored;
    const { data, library } = getState();
    if (data.tracks.some(({ id, fileUri }) => fileUri === name && !library.faults[id]))
      return 'alreadyListed';

    const { title, artist, durationSec, cover } = await readTags(file, name);
    const track: Track = {
      id: name,
      title: titleFor(title, pickedName),
      artist: tidyTag(artist) || undefined,
      fileUri: name,
      cover: cover?.name,
      durationSec: 0,
    };
    const hadFile = (await audio.fileUrl(name)) !== null;
    try {
      await file.keepAs(name, mimeType);
      const playsForSec = await audio.checkPlayable((await audio.fileUrl(name)) ?? '');
      if (playsForSec === null)
        throw new Error('It is damaged, or in a format that this device cannot play.');
      if (cover && !(await audio.fileUrl(cover.name))) await audio.writeFile(cover.name, cover.bytes);
      const seconds = [durationSec, playsForSec].find((value) => value && value > 0 && value < Infinity) ?? 0;
      return await dispatch(listTrack({ ...track, durationSec: Math.round(seconds * 1000) / 1000 }));
    } catch (error) {
      if (!hadFile) await audio.deleteFiles(unlistedOf(filesOf(track), getState().data.tracks));
      throw error;
    }
  };

const importAll =
  (files: PickedAudio[]): AppThunk<Promise<ImportReport>> =>
  async (dispatch, getState, { audio }) => {
    const report: ImportReport = {
      total: files.length,
      added: 0,
      relinked: 0,
      alreadyListed: 0,
      refused: [],
    };
    // A reset or a restore clears `importing`, which stops the import too.
    const isStopped = (): boolean =>
      !getState().library.importing || !!getState().library.importing?.isStopping;
    for (const [done, picked] of files.entries()) {
      const { name, size } = picked;
      if (!isStopped()) dispatch(importProgressed({ done, total: files.length, name }));
      try {
        await audio.openPicked(picked, async (open) => {
          if (isStopped()) return;
          // Before any copying. Some providers report no size, or 0, so it is checked again once open.
          if (size) checkSize(size);
          report[await dispatch(importFile(await open(), name))] += 1;
        });
      } catch (error) {
        report.refused.push({ name, cause: storageProblem(error) });
      }
    }
    return report;
  };

/** Opens the picker and adds what is chosen, one file at a time. */
export const importTracks =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { audio }) => {
    try {
      const files = await audio.pickAudioFiles();
      if (files.length === 0 || getState().library.importing) return;
      dispatch(importStarted());
      await dispatch(surveyFiles());
      const importReport = await dispatch(importAll(files));
      await dispatch(surveyFiles());
      dispatch(importEnded(importReport));
    } catch (error) {
      dispatch(reportProblem('The files could not be opened.', error));
    }
  };
