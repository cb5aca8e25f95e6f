import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { leaveScreen } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { groupDigits } from '@/lib/text';
import { selectMix, selectTracksOfMix } from '@/store/library/selectors';
import { trackMoved } from '@/store/library/rules';
import type { Track } from '@/types/music';
import { IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Header } from '../ui/Header';
import { column, Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { TrackMenu } from './TrackMenu';
import { TrackName } from './TrackName';
import { TrackMenuButton } from './TrackRow';

/** A sortable list draws every row, so a long one comes in stretches. They overlap, to let a track cross. */
const STRETCH = { size: 50, step: 40 };

const draggable = (item: Track, onMenu: (track: Track) => void): ReactElement => (
  <View className="flex-row items-center rounded-button border border-hairline bg-card">
    <Sortable.Handle>
      <View testID={`Drag ${item.title}`} className="h-14 w-12 items-center justify-center web:cursor-grab">
        <Icon name="menu" tone="quiet" />
      </View>
    </Sortable.Handle>
    <TrackName track={item} />
    <TrackMenuButton track={item} onMenu={onMenu} />
  </View>
);

export function TrackOrderScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const params = useLocalSearchParams<{ mixId?: string }>();
  const mix = useAppSelector((state) => selectMix(state, params.mixId));
  const mixId = mix?.id;
  const tracks = useAppSelector((state) => selectTracksOfMix(state, mixId));
  const [menuTrack, setMenuTrack] = useState<Track | null>(null);
  const renderTrack = useCallback(({ item }: { item: Track }) => draggable(item, setMenuTrack), []);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [wantedFirst, setFirst] = useState(0);
  const first = Math.max(0, Math.min(wantedFirst, tracks.length - STRETCH.size));
  const shown = useMemo(() => tracks.slice(first, first + STRETCH.size), [tracks, first]);
  const last = first + shown.length;

  const pager = tracks.length > STRETCH.size && (
    <View className="flex-row items-center justify-between gap-2">
      <IconButton
        repeatable
        kind="secondary"
        icon="chevron-up"
        label="Earlier tracks"
        disabled={first === 0}
        onPress={() => setFirst(first - STRETCH.step)}
      />
      <Text variant="smallLabel" tone="second" className="shrink text-center">
        {`${groupDigits(first + 1)} to ${groupDigits(last)} of ${groupDigits(tracks.length)}`}
      </Text>
      <IconButton
        repeatable
        kind="secondary"
        icon="chevron-down"
        label="Later tracks"
        disabled={last === tracks.length}
        onPress={() => setFirst(first + STRETCH.step)}
      />
    </View>
  );

  return (
    <Page scrolls={false} footer={pager}>
      <GestureHandlerRootView>
        <Animated.ScrollView key={first} ref={scroller} contentContainerStyle={column}>
          <View className="gap-4 p-4">
            <Header
              eyebrow={mix?.name ?? 'Music'}
              title="Reorder"
              subtitle="Drag a track by its handle, or use its menu."
              onBack={leaveScreen}
            />
            {tracks.length === 0 && <EmptyState icon="music" message="There are no tracks to reorder yet." />}
            <Sortable.Grid
              data={shown}
              renderItem={renderTrack}
              columns={1}
              rowGap={6}
              customHandle
              overDrag="vertical"
              activeItemScale={1.02}
              dragActivationDelay={0}
              // A touch on the handle is always a drag, however fast it sets off.
              dragActivationFailOffset={Infinity}
              scrollableRef={scroller}
              onDragEnd={({ key, fromIndex, toIndex }) => {
                if (fromIndex !== toIndex) dispatch(trackMoved({ id: key, to: first + toIndex, mixId }));
              }}
            />
          </View>
        </Animated.ScrollView>
      </GestureHandlerRootView>
      {menuTrack && <TrackMenu track={menuTrack} mixId={mixId} onClose={() => setMenuTrack(null)} />}
    </Page>
  );
}
