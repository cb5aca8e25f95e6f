import { router } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { removeTracks } from '@/store/library/files';
import { maxEffortChosen, trackMoved } from '@/store/library/rules';
import type { RootState } from '@/store/types';
import { groupDigits } from '@/training/wording';
import type { Track } from '@/types/music';
import { ask, askToConfirm, showToast, type Choice } from './overlays';
import { useAppDispatch } from './useStore';

/** Opens a track's actions. Its moves reorder the list without dragging. */
export function useTrackMenu(): (track: Track) => Promise<void> {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();

  return useCallback(
    async (track) => {
      const { data, library } = store.getState();
      const { id, title } = track;
      const at = data.tracks.findIndex((each) => each.id === id);
      const last = data.tracks.length - 1;
      const moves = [
        { label: 'Move to top', to: 0, isOffered: at > 1 },
        { label: 'Move up', to: at - 1, isOffered: at > 0 },
        { label: 'Move down', to: at + 1, isOffered: at < last },
        { label: 'Move to bottom', to: last, isOffered: at < last - 1 },
      ].filter(({ isOffered }) => isOffered);
      const offer = (label: string, value = label): Choice => ({ value, label, kind: 'secondary' });
      const choice = await ask({
        title,
        message: track.artist,
        choices: [
          ...moves.map(({ label }) => offer(label)),
          ...(library.faults[id] ? [] : [offer('Use for max effort', 'maxEffort')]),
          { value: 'remove', label: 'Remove', kind: 'danger' },
        ],
      });

      const move = moves.find(({ label }) => label === choice);
      if (move) {
        dispatch(trackMoved({ id, to: move.to }));
        showToast({ message: `Moved to place ${groupDigits(move.to + 1)} of ${groupDigits(last + 1)}.` });
      } else if (choice === 'maxEffort') {
        if (!data.soundSettings.maxEffortTracks.some(({ trackId }) => trackId === id))
          dispatch(maxEffortChosen({ trackId: id, startSec: 0 }));
        router.push('/music/options');
      } else if (choice === 'remove') {
        const isSure = await askToConfirm({
          title: 'Remove this track?',
          message: `The app's copy of “${title}” is deleted. Your original file stays where it is.`,
          label: 'Remove track',
          kind: 'danger',
        });
        if (isSure) await dispatch(removeTracks([track]));
      }
    },
    [dispatch, store],
  );
}
