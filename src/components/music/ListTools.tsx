import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TrackSelection } from '@/hooks/useTrackSelection';
import { Button, IconButton } from '../ui/Button';

/** Beside the search field. */
export function ListTools({ mixId, selection }: { mixId?: string; selection: TrackSelection }): ReactElement {
  return (
    <View className="flex-row items-center">
      <Button
        kind="quiet"
        label={selection.ids ? 'Done' : 'Select'}
        className="-mx-2 min-w-20"
        onPress={selection.ids ? selection.end : selection.start}
      />
      <IconButton
        icon="list"
        label="Reorder"
        onPress={() => router.push({ pathname: '/music/order', params: mixId ? { mixId } : {} })}
      />
    </View>
  );
}
