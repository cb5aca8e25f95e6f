import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/data/palette';
import type { Track } from '@/types/music';
import { Text } from '../ui/Text';

interface Props {
  track: Track;
  /** Replaces the artist. */
  note?: string;
  noteTone?: Tone;
}

export function TrackName({ track, note = track.artist, noteTone = 'quiet' }: Props): ReactElement {
  return (
    <View className="flex-1">
      <Text variant="label" numberOfLines={1}>
        {track.title}
      </Text>
      {note ? (
        <Text variant="small" tone={noteTone} numberOfLines={1}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}
