import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { searchTracks } from '@/lib/music/search';
import { groupDigits } from '@/lib/text';
import type { Track } from '@/types/music';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Cover } from './Cover';
import { TrackName } from './TrackName';
import { TrackSearchField } from './TrackSearchField';

const SHOWN = 6;

interface Props {
  tracks: Track[];
  onPick: (track: Track) => void;
  onClose: () => void;
}

export function TrackPickerDialog({ tracks, onPick, onClose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const found = searchTracks(tracks, query);
  return (
    <Dialog title="Choose a track" onClose={onClose}>
      {tracks.length > SHOWN && <TrackSearchField value={query} onChangeText={setQuery} />}
      <View>
        {found.slice(0, SHOWN).map((track) => (
          <Touchable
            key={track.id}
            role="button"
            onPress={() => onPick(track)}
            className="flex-row items-center gap-3 py-1.5 active:opacity-60"
          >
            <Cover track={track} size={44} />
            <TrackName track={track} />
          </Touchable>
        ))}
      </View>
      {found.length === 0 && <Text tone="second">No track matches.</Text>}
      {found.length > SHOWN && (
        <Text
          variant="small"
          tone="quiet"
        >{`Search to reach the other ${groupDigits(found.length - SHOWN)}.`}</Text>
      )}
      <Button kind="quiet" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
