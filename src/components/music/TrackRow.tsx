import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTrackMenu } from '@/hooks/useTrackMenu';
import { trackChosen } from '@/store/music/commands';
import { importTracks } from '@/store/library/importTracks';
import { selectCurrentTrack } from '@/store/music/selectors';
import { minutesAndSeconds } from '@/training/wording';
import type { Track } from '@/types/music';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Cover } from './Cover';
import { TrackName } from './TrackName';

const faultNotes = { missing: 'File missing', unplayable: 'Could not be played' };

export function TrackMenuButton({ track }: { track: Track }): ReactElement {
  const openMenu = useTrackMenu();
  return (
    <IconButton
      icon="more-vertical"
      label={`Options for ${track.title}`}
      onPress={() => void openMenu(track)}
    />
  );
}

export const TrackRow = memo(function TrackRow({ track }: { track: Track }): ReactElement {
  const dispatch = useAppDispatch();
  const fault = useAppSelector(({ library }) => library.faults[track.id]);
  const isCurrent = useAppSelector((state) => selectCurrentTrack(state)?.id === track.id);
  const isHeard = useAppSelector(({ music }) => isCurrent && music.isPlaying);
  const stateIcon = fault ? 'alert-triangle' : 'volume-2';
  return (
    <View
      className={`mx-2 flex-row items-center rounded-button pl-2 ${isCurrent ? 'bg-card' : 'bg-transparent'}`}
    >
      <Touchable
        role="button"
        aria-current={isCurrent}
        accessibilityHint={fault === 'missing' ? 'Opens your files, to add it again' : 'Plays this track'}
        onPress={() => (fault === 'missing' ? dispatch(importTracks()) : dispatch(trackChosen(track.id)))}
        className="flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <Cover track={track} size={44} icon={fault || isHeard ? stateIcon : undefined} />
        <TrackName track={track} {...(fault && { note: faultNotes[fault], noteTone: 'caution' })} />
        <Text variant="tab" tone="quiet" maxFontSizeMultiplier={1.4}>
          {minutesAndSeconds(Math.round(track.durationSec))}
        </Text>
      </Touchable>
      <TrackMenuButton track={track} />
    </View>
  );
});
