import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { showToast } from '@/hooks/overlays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTrackActions } from '@/hooks/useTrackActions';
import { groupDigits } from '@/lib/text';
import { maxEffortChosen, trackMoved } from '@/store/library/rules';
import { selectTracksOfMix } from '@/store/library/selectors';
import { musicLimits, type Track } from '@/types/music';
import { IconButton } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { AddToMixDialog } from './AddToMixDialog';
import { MenuRow } from './MenuRow';
import { RenameTrackDialog } from './RenameTrackDialog';
import { creditsOf } from './wording';

interface Props {
  track: Track;
  /** The mix in which it is moved, and from which it is removed. */
  mixId?: string;
  onClose: () => void;
}

/** Reorders without dragging. */
function MoveButtons({ track: { id }, mixId, onClose }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const tracks = useAppSelector((state) => selectTracksOfMix(state, mixId));
  const [at, last] = [tracks.findIndex((each) => each.id === id), tracks.length - 1];
  if (last < 1) return null;
  const moves = [
    { label: 'Move to top', icon: 'chevrons-up', to: 0 },
    { label: 'Move up', icon: 'chevron-up', to: Math.max(0, at - 1) },
    { label: 'Move down', icon: 'chevron-down', to: Math.min(last, at + 1) },
    { label: 'Move to bottom', icon: 'chevrons-down', to: last },
  ] as const;
  return (
    <View className="gap-2 border-t border-hairline pt-3">
      <Text
        variant="smallLabel"
        tone="second"
      >{`Place ${groupDigits(at + 1)} of ${groupDigits(last + 1)}`}</Text>
      <View className="flex-row gap-2">
        {moves.map(({ label, icon, to }) => (
          <IconButton
            key={label}
            kind="secondary"
            icon={icon}
            label={label}
            disabled={to === at}
            className="grow"
            onPress={() => {
              onClose();
              dispatch(trackMoved({ id, to, mixId }));
              showToast({ message: `Moved to place ${groupDigits(to + 1)} of ${groupDigits(last + 1)}.` });
            }}
          />
        ))}
      </View>
    </View>
  );
}

export function TrackMenu({ track, mixId, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { remove } = useTrackActions(mixId);
  const [step, setStep] = useState<'menu' | 'addToMix' | 'rename'>('menu');
  const isFaulty = useAppSelector(({ library }) => track.id in library.faults);
  const maxEffortTracks = useAppSelector(({ data }) => data.soundSettings.maxEffortTracks);
  if (step === 'addToMix') return <AddToMixDialog tracks={[track]} exceptMixId={mixId} onClose={onClose} />;
  if (step === 'rename') return <RenameTrackDialog track={track} onClose={onClose} />;

  function chooseForMaxEffort(): void {
    onClose();
    if (!maxEffortTracks.some(({ trackId }) => trackId === track.id)) {
      if (maxEffortTracks.length < musicLimits.maxEffortTracks)
        dispatch(maxEffortChosen({ trackId: track.id, startSec: 0 }));
      else
        showToast({
          message: `There is room for ${musicLimits.maxEffortTracks} max-effort tracks. Drop one first.`,
        });
    }
    router.push('/music/options');
  }

  const credits = creditsOf(track);
  return (
    <Dialog title={track.title} hasCloseButton onClose={onClose}>
      {credits !== '' && (
        <Text tone="second" className="-mt-3">
          {credits}
        </Text>
      )}
      <View>
        <MenuRow icon="plus" label="Add to mix" onPress={() => setStep('addToMix')} />
        <MenuRow icon="edit-2" label="Edit title and artist" onPress={() => setStep('rename')} />
        {!isFaulty && <MenuRow icon="zap" label="Use for max effort" onPress={chooseForMaxEffort} />}
        <MenuRow
          {...(mixId
            ? { icon: 'minus', label: 'Take out of mix' }
            : { icon: 'trash-2', label: 'Remove', tone: 'danger' })}
          onPress={() => {
            onClose();
            void remove([track]);
          }}
        />
      </View>
      <MoveButtons track={track} mixId={mixId} onClose={onClose} />
    </Dialog>
  );
}
