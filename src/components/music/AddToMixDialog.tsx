import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { showToast } from '@/hooks/overlays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { withTracks } from '@/lib/music/mixes';
import { sortByName } from '@/lib/music/mixNames';
import { countOf } from '@/lib/text';
import { addedToMix } from '@/store/library/rules';
import { selectMixes } from '@/store/library/selectors';
import type { Mix, Track } from '@/types/music';
import { Dialog } from '../ui/Dialog';
import { MenuRow } from './MenuRow';
import { MixNameDialog } from './MixNameDialog';

interface Props {
  tracks: Track[];
  exceptMixId?: string;
  onAdded?: () => void;
  onClose: () => void;
}

export function AddToMixDialog({ tracks, exceptMixId, onAdded, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const mixes = sortByName(useAppSelector(selectMixes)).filter(({ id }) => id !== exceptMixId);
  const [isNaming, setIsNaming] = useState(mixes.length === 0);
  const trackIds = tracks.map(({ id }) => id);

  function announce({ name }: Mix, count: number): void {
    showToast({
      message: count > 0 ? `Added ${countOf(count, 'track')} to “${name}”.` : `Already in “${name}”.`,
    });
    onAdded?.();
  }

  if (isNaming)
    return (
      <MixNameDialog mix={{ trackIds }} onSaved={(mix) => announce(mix, tracks.length)} onClose={onClose} />
    );
  return (
    <Dialog title="Add to mix" hasCloseButton onClose={onClose}>
      <View>
        <MenuRow icon="plus" label="New mix" onPress={() => setIsNaming(true)} />
        {mixes.map((mix) => (
          <MenuRow
            key={mix.id}
            icon="disc"
            label={mix.name}
            onPress={() => {
              dispatch(addedToMix({ mixId: mix.id, trackIds }));
              onClose();
              announce(mix, withTracks(mix, trackIds).trackIds.length - mix.trackIds.length);
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
