import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { countOf } from '@/lib/text';
import { removeTracks } from '@/store/library/files';
import { importTracks } from '@/store/library/importTracks';
import { mixChosen, mixSaved, removedFromMix } from '@/store/library/rules';
import { selectMix, selectPlayingMix } from '@/store/library/selectors';
import { trackChosen } from '@/store/music/commands';
import type { RootState } from '@/store/types';
import type { Track } from '@/types/music';
import { askToConfirm, showToast } from './overlays';
import { useAppDispatch } from './useStore';

interface TrackActions {
  play(track: Track): void;
  /** From the mix if there is one, and otherwise from the app. Resolves to whether they were removed. */
  remove(tracks: Track[]): Promise<boolean>;
}

function removalQuestion(tracks: Track[]): { title: string; message: string; label: string } {
  const [first] = tracks;
  return first && tracks.length === 1
    ? {
        title: 'Remove this track?',
        message: `The app's copy of “${first.title}” is deleted. Your original file stays where it is.`,
        label: 'Remove track',
      }
    : {
        title: `Remove ${countOf(tracks.length, 'track')}?`,
        message:
          "The app's copies are deleted, and leave every mix. Your original files stay where they are.",
        label: 'Remove tracks',
      };
}

/** What can be done to the tracks of one mix, or of the whole list. */
export function useTrackActions(mixId?: string): TrackActions {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  return useMemo(
    () => ({
      play({ id }) {
        const state = store.getState();
        if (state.library.faults[id] === 'missing') return void dispatch(importTracks());
        const playing = selectPlayingMix(state);
        // On the whole list, the chosen mix stays for as long as it has the track.
        const wanted = selectMix(state, mixId) ?? (playing?.trackIds.includes(id) ? playing : undefined);
        if (wanted !== playing) {
          dispatch(mixChosen(wanted?.id ?? null));
          if (playing && !wanted)
            showToast({ message: `Now playing all tracks, as “${playing.name}” lacks this one.` });
        }
        dispatch(trackChosen(id));
      },

      async remove(tracks) {
        const mix = selectMix(store.getState(), mixId);
        if (mix) {
          dispatch(removedFromMix({ mixId: mix.id, trackIds: tracks.map(({ id }) => id) }));
          showToast({
            message: `Took ${countOf(tracks.length, 'track')} out of “${mix.name}”.`,
            action: { label: 'Undo', run: () => dispatch(mixSaved(mix)) },
          });
          return true;
        }
        const isSure = await askToConfirm({ ...removalQuestion(tracks), kind: 'danger' });
        if (isSure) void dispatch(removeTracks(tracks));
        return isSure;
      },
    }),
    [dispatch, store, mixId],
  );
}
