import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTrackActions } from '@/hooks/useTrackActions';
import type { TrackSelection } from '@/hooks/useTrackSelection';
import { groupDigits } from '@/lib/text';
import type { Track } from '@/types/music';
import { Button, IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { AddToMixDialog } from './AddToMixDialog';

interface Props {
  selection: TrackSelection;
  /** What the list shows. */
  found: Track[];
  isSearching: boolean;
  children: ReactNode;
}

export function SelectionBar({ selection, found, isSearching, children }: Props): ReactElement {
  const hasAll = found.length > 0 && found.every(({ id }) => selection.ids?.has(id));
  const what = isSearching ? 'results' : 'all';
  return (
    <View className="rounded-card border border-hairline bg-card px-3 pb-3">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text role="status" variant="control" className="pl-1">
          {`${groupDigits(selection.tracks.length)} selected`}
        </Text>
        <Button
          kind="quiet"
          label={`${hasAll ? 'Deselect' : 'Select'} ${what}`}
          disabled={found.length === 0}
          className="-mr-3"
          onPress={() => selection.set(found, !hasAll)}
        />
      </View>
      {children}
    </View>
  );
}

export function SelectionActions({
  selection,
  mixId,
}: {
  selection: TrackSelection;
  mixId?: string;
}): ReactElement {
  const { remove } = useTrackActions(mixId);
  const [isAdding, setIsAdding] = useState(false);
  const { tracks, end } = selection;
  return (
    <View className="flex-row items-center gap-2">
      <Button
        label="Add to mix"
        disabled={tracks.length === 0}
        className="flex-1"
        onPress={() => setIsAdding(true)}
      />
      <IconButton
        kind="danger"
        icon={mixId ? 'minus' : 'trash-2'}
        label={mixId ? 'Take out of mix' : 'Remove'}
        disabled={tracks.length === 0}
        onPress={async () => (await remove(tracks)) && end()}
      />
      <IconButton kind="secondary" icon="x" label="Stop selecting" onPress={end} />
      {isAdding && (
        <AddToMixDialog
          tracks={tracks}
          exceptMixId={mixId}
          onAdded={end}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}
