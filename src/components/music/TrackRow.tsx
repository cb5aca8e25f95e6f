import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { minutesAndSeconds } from '@/lib/text';
import { selectCurrentTrack } from '@/store/music/selectors';
import type { Track } from '@/types/music';
import { IconButton } from '../ui/Button';
import { onSpaceKey } from '../ui/spaceKey';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CheckMark } from './CheckMark';
import { Cover } from './Cover';
import { TrackName } from './TrackName';

const faultNotes = { missing: 'File missing', unplayable: 'Could not be played' };

export function TrackMenuButton({
  track,
  onMenu,
}: {
  track: Track;
  onMenu: (track: Track) => void;
}): ReactElement {
  return (
    <IconButton icon="more-vertical" label={`Options for ${track.title}`} onPress={() => onMenu(track)} />
  );
}

interface Props {
  track: Track;
  /** Undefined unless the trainee is selecting. */
  isSelected: boolean | undefined;
  onPlay: (track: Track) => void;
  onToggle: (id: string) => void;
  onMenu: (track: Track) => void;
}

export const TrackRow = memo(function TrackRow({
  track,
  isSelected,
  onPlay,
  onToggle,
  onMenu,
}: Props): ReactElement {
  const fault = useAppSelector(({ library }) => library.faults[track.id]);
  const isCurrent = useAppSelector((state) => selectCurrentTrack(state)?.id === track.id);
  const isHeard = useAppSelector(({ music }) => isCurrent && music.isPlaying);
  const stateIcon = fault ? 'alert-triangle' : 'volume-2';
  const isSelecting = isSelected !== undefined;
  const toggle = (): void => onToggle(track.id);
  const press = isSelecting
    ? ({
        role: 'checkbox',
        'aria-checked': isSelected,
        onPress: toggle,
        ...onSpaceKey(toggle),
      } as const)
    : ({
        role: 'button',
        'aria-current': isCurrent,
        accessibilityHint: fault === 'missing' ? 'Opens your files, to add it again' : 'Plays this track',
        onPress: () => onPlay(track),
        onLongPress: toggle,
      } as const);
  return (
    <View
      className={`mx-2 flex-row items-center rounded-button pl-2 ${(isSelected ?? isCurrent) ? 'bg-card' : 'bg-transparent'}`}
    >
      <Touchable {...press} className="flex-1 flex-row items-center gap-3 py-2 active:opacity-60">
        <Cover track={track} size={44} icon={fault || isHeard ? stateIcon : undefined} />
        <TrackName track={track} {...(fault && { note: faultNotes[fault], noteTone: 'caution' })} />
        <Text variant="tab" tone="quiet" maxFontSizeMultiplier={1.4}>
          {minutesAndSeconds(Math.round(track.durationSec))}
        </Text>
        {isSelecting && <CheckMark isChecked={isSelected} className="-ml-0.5 mr-2.5" />}
      </Touchable>
      {!isSelecting && <TrackMenuButton track={track} onMenu={onMenu} />}
    </View>
  );
});
