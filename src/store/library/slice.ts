import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { TrackFault } from '@/types/music';
import { dataReplaced } from '../events';
import { tracksStored } from './rules';

export interface PlaylistReport {
  /** The mix that it became, or that had its tracks already. */
  name: string;
  isNew: boolean;
  count: number;
  missing: string[];
}

export interface ImportReport {
  added: number;
  relinked: number;
  alreadyListed: string[];
  /** Added, at the length that plays. */
  cutShort: { name: string; durationSec: number }[];
  refused: { name: string; cause: string }[];
  playlists: PlaylistReport[];
  /** How many files were not reached before Stop. */
  left: number;
}

interface ImportProgress {
  done: number;
  /** Zero while a folder is still being listed. */
  total: number;
  name: string;
}

interface FolderSurvey {
  usedBytes: number;
  /** Files that no track names, as after a restore. */
  unlisted: { count: number; bytes: number };
}

interface LibraryStatus {
  faults: Record<string, TrackFault>;
  folder: FolderSurvey | null;
  importing: (ImportProgress & { isStopping: boolean }) | null;
  importReport: ImportReport | null;
  problem: string | null;
}

const initialState: LibraryStatus = {
  faults: {},
  folder: null,
  importing: null,
  importReport: null,
  problem: null,
};

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    folderSurveyed(library, { payload }: PayloadAction<FolderSurvey & { missingIds: string[] }>) {
      const { missingIds, ...folder } = payload;
      const faults: LibraryStatus['faults'] = Object.fromEntries([
        ...Object.entries(library.faults).filter(([, fault]) => fault === 'unplayable'),
        ...missingIds.map((id) => [id, 'missing']),
      ]);
      library.folder = folder;
      // The player reloads its queue whenever the faults change.
      if (!shallowEqual(faults, library.faults)) library.faults = faults;
    },
    trackFaulted: (library, { payload: id }: PayloadAction<string>) =>
      void (library.faults[id] = 'unplayable'),
    trackRetried: (library, { payload: id }: PayloadAction<string>) => void delete library.faults[id],
    importStarted(library) {
      library.importing = { done: 0, total: 0, name: '', isStopping: false };
      library.importReport = null;
      library.problem = null;
    },
    importProgressed: ({ importing }, { payload }: PayloadAction<ImportProgress>) =>
      void (importing && Object.assign(importing, payload)),
    importStopped: ({ importing }) => void (importing && (importing.isStopping = true)),
    importEnded(library, { payload }: PayloadAction<ImportReport | null>) {
      library.importing = null;
      library.importReport = payload;
    },
    importReportClosed: (library) => void (library.importReport = null),
    problemMet: (library, { payload }: PayloadAction<string>) => void (library.problem = payload),
    problemDismissed: (library) => void (library.problem = null),
  },
  extraReducers: (builder) =>
    builder
      .addCase(tracksStored, (library, { payload }) => payload.forEach(({ id }) => delete library.faults[id]))
      .addCase(dataReplaced, () => initialState),
});

export const {
  folderSurveyed,
  trackFaulted,
  trackRetried,
  importStarted,
  importProgressed,
  importStopped,
  importEnded,
  importReportClosed,
  problemMet,
  problemDismissed,
} = librarySlice.actions;
