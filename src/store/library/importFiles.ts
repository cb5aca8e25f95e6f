import { isSameFile, relinked } from '@/lib/music/sameTrack';
import { groupDigits } from '@/lib/text';
import type { PickedFile } from '@/services/audio/tracks/types';
import { musicLimits, type Track } from '@/types/music';
import { saveData, storageProblem } from '../app/storage';
import type { AppThunk, RootState } from '../types';
import { deleteIfUnlisted, filesOf } from './files';
import { inspect, storeFile, type ImportRun, type Incoming } from './incoming';
import { tracksRemoved, tracksStored } from './rules';

type FilePlace = Pick<PickedFile, 'name' | 'folder'>;
type Listed = FilePlace & {
  kind: 'added' | 'relinked' | 'alreadyListed';
  track: Track;
  isCutShort?: boolean;
};

/** What became of one file. */
export type Outcome = Listed | (FilePlace & { kind: 'refused'; cause: string });

export const refusal = ({ name, folder }: FilePlace, error: unknown): Outcome => ({
  name,
  folder,
  kind: 'refused',
  cause: storageProblem(error),
});

/** Where a kept file goes in the list, given those before it that are not listed yet. */
function listingOf(
  { data, library }: RootState,
  { picked, track, isCutShort }: Incoming,
  before: Listed[],
): Listed {
  const isFree = ({ id }: Track): boolean =>
    library.faults[id] === 'missing' && !before.some((each) => each.track.id === id);
  const relinkedTrack = relinked(data.tracks.filter(isFree), track);
  const count = data.tracks.length + before.filter(({ kind }) => kind === 'added').length;
  if (!relinkedTrack && count >= musicLimits.tracks)
    throw new Error(`The list is full at ${groupDigits(musicLimits.tracks)} tracks.`);
  const { name, folder } = picked;
  return {
    name,
    folder,
    isCutShort,
    kind: relinkedTrack ? 'relinked' : 'added',
    track: relinkedTrack ?? track,
  };
}

function outcomeOfRepeat({ data, library }: RootState, { picked, track }: Incoming): Outcome {
  const listed = data.tracks.find((each) => isSameFile(each, track));
  if (!listed) return refusal(picked, 'It is a copy of another file that was not added.');
  if (library.faults[listed.id])
    return refusal(picked, 'It is in your list already, and could not be played.');
  return { name: picked.name, folder: picked.folder, kind: 'alreadyListed', track: listed };
}

/** Lists them in one write. If that fails, they are all taken back and refused. */
const saveListings =
  (listings: Listed[]): AppThunk<Promise<Outcome[]>> =>
  async (dispatch, getState) => {
    // A reset or a restore clears `importing`, and its data must get nothing from an earlier import.
    if (listings.length === 0 || !getState().library.importing) return [];
    const replaced = getState().data.tracks.filter(({ id }) => listings.some(({ track }) => track.id === id));
    dispatch(tracksStored(listings.map(({ track }) => track)));
    if (await dispatch(saveData())) return listings;

    const cause = getState().app.saveError ?? 'The track list could not be saved.';
    dispatch(tracksStored(replaced));
    dispatch(tracksRemoved(listings.flatMap(({ kind, track }) => (kind === 'added' ? track.id : []))));
    return listings.map((listing) => refusal(listing, cause));
  };

/**
 * Adds a few files, each whole or not at all. They are read and copied side by side but judged in order,
 * so that timing never decides which of two copies is the duplicate.
 */
export const importFiles =
  (run: ImportRun, files: PickedFile[]): AppThunk<Promise<Outcome[]>> =>
  async (dispatch, getState, { trackFiles }) => {
    const refused: Outcome[] = [];
    const refuse = (picked: PickedFile) => (error: unknown) => void refused.push(refusal(picked, error));

    const inspected = await Promise.all(
      files.map((picked, slot) => inspect(run.importer, picked, slot).catch(refuse(picked))),
    );
    const { data, library } = getState();
    const known = data.tracks.filter(({ id }) => library.faults[id] !== 'missing');
    const [fresh, repeats]: [Incoming[], Incoming[]] = [[], []];
    for (const incoming of inspected.filter((each) => each !== undefined)) {
      (known.some((track) => isSameFile(track, incoming.track)) ? repeats : fresh).push(incoming);
      known.push(incoming.track);
    }

    const kept = await Promise.all(
      fresh.map((each) => dispatch(storeFile(run, each)).catch(refuse(each.picked))),
    );
    const listings: Listed[] = [];
    for (const incoming of kept.filter((each) => each !== undefined)) {
      const { cover, picked } = incoming;
      try {
        const listing = listingOf(getState(), incoming, listings);
        if (cover && !(await trackFiles.fileUrl(cover.name)))
          await run.importer.writeFile(cover.name, cover.bytes);
        listings.push(listing);
      } catch (error) {
        refuse(picked)(error);
      }
    }

    const saved = await dispatch(saveListings(listings));
    if (saved.filter(({ kind }) => kind !== 'refused').length < fresh.length)
      await dispatch(deleteIfUnlisted(fresh.flatMap(({ track }) => filesOf(track))));
    return [...saved, ...refused, ...repeats.map((each) => outcomeOfRepeat(getState(), each))];
  };
