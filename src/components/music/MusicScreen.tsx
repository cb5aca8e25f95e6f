import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { importTracks } from '@/store/library/importTracks';
import { surveyFiles } from '@/store/library/files';
import { selectTracks } from '@/store/library/selectors';
import { searchTracks, sizeText } from '@/lib/music/trackText';
import { countOf } from '@/training/wording';
import type { Track } from '@/types/music';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { column, Page } from '../ui/Page';
import { LinkRow } from '../ui/Rows';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { ImportStatus } from './ImportStatus';
import { LibraryNotices } from './LibraryNotices';
import { MiniPlayer } from './MiniPlayer';
import { PlayerCard } from './PlayerCard';
import { TrackRow } from './TrackRow';
import { TrackSearchField } from './TrackSearchField';

/** How much of the overview lies under its Play button. */
const BELOW_PLAY_BUTTON = 150;

function AddButton(): ReactElement {
  const dispatch = useAppDispatch();
  const isBusy = useAppSelector(({ library }) => library.importing !== null);
  return <Button icon="plus" label="Add tracks" disabled={isBusy} onPress={() => dispatch(importTracks())} />;
}

function Overview({ isScrolledAway }: { isScrolledAway: boolean }): ReactElement {
  const count = useAppSelector(({ data }) => data.tracks.length);
  const usedBytes = useAppSelector(({ library }) => library.folder?.usedBytes);
  const space = usedBytes === undefined ? '' : ` · ${sizeText(usedBytes)}`;
  return (
    <View className="gap-3 p-4">
      <Header
        eyebrow="Train by ear"
        title="Music"
        {...(count > 0 && { subtitle: countOf(count, 'track') + space, actions: <AddButton /> })}
      />
      <ImportStatus />
      <LibraryNotices />
      <PlayerCard isScrolledAway={isScrolledAway} />
      {count === 0 && (
        <EmptyState icon="music" message="Add tracks from your files.">
          <AddButton />
          <Text variant="small" tone="quiet" className="max-w-dialog text-center">
            Streaming from another app works too: it keeps playing while you train.
          </Text>
        </EmptyState>
      )}
      <Card className="py-2">
        <LinkRow
          icon="sliders"
          label="During a workout"
          detail="Cues, voice and a max-effort track"
          onPress={() => router.push('/music/options')}
        />
      </Card>
    </View>
  );
}

const renderTrack = ({ item }: { item: Track }): ReactElement => <TrackRow track={item} />;
const idOf = ({ id }: Track): string => id;

export function MusicScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const tracks = useAppSelector(selectTracks);
  const [query, setQuery] = useState('');
  const sought = useDeferredValue(tracks.length > 1 ? query : '');
  const found = useMemo(() => searchTracks(tracks, sought), [tracks, sought]);
  const list = useRef<FlashListRef<Track>>(null);
  const overviewHeight = useRef(0);
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const { height } = useWindowDimensions();
  useFocusEffect(useCallback(() => void dispatch(surveyFiles()), [dispatch]));

  const header = (
    <>
      <View onLayout={({ nativeEvent }) => void (overviewHeight.current = nativeEvent.layout.height)}>
        <Overview isScrolledAway={isScrolledAway} />
      </View>
      {tracks.length > 0 && (
        <View className="gap-1 px-4 pb-2">
          <View className="min-h-12 flex-row flex-wrap items-center justify-between">
            <TickLabel>Tracks</TickLabel>
            {tracks.length > 1 && (
              <Button
                kind="quiet"
                icon="list"
                label="Reorder"
                className="-mr-4"
                onPress={() => router.push('/music/order')}
              />
            )}
          </View>
          {tracks.length > 1 && (
            <TrackSearchField
              value={query}
              onChangeText={setQuery}
              // Brings the results out from under the keyboard.
              onFocus={() => list.current?.scrollToOffset({ offset: overviewHeight.current })}
            />
          )}
          {found.length === 0 && <EmptyState icon="search" message="No track matches. Try fewer words." />}
        </View>
      )}
    </>
  );

  return (
    <Page inTabs scrolls={false}>
      <FlashList
        ref={list}
        data={found}
        contentContainerStyle={column}
        renderItem={renderTrack}
        keyExtractor={idOf}
        ListHeaderComponent={header}
        // Room below the results keeps the field from jumping as they narrow.
        ListFooterComponent={<View style={{ height: sought ? height * 0.7 : 16 }} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) =>
          setIsScrolledAway(nativeEvent.contentOffset.y > overviewHeight.current - BELOW_PLAY_BUTTON)
        }
      />
      {isScrolledAway && (
        <View className="w-full max-w-column self-center px-4 py-2">
          <MiniPlayer placement="workout" />
        </View>
      )}
    </Page>
  );
}
