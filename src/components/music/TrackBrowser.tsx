import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTrackActions } from '@/hooks/useTrackActions';
import { useTrackSelection } from '@/hooks/useTrackSelection';
import { prepareSearch, searchTracks } from '@/lib/music/search';
import type { Track } from '@/types/music';
import { EmptyState } from '../ui/EmptyState';
import { List, type ListHandle } from '../ui/List';
import { Page } from '../ui/Page';
import { ListTools } from './ListTools';
import { PlayerBar } from './PlayerBar';
import { SelectionActions, SelectionBar } from './SelectionBar';
import { TrackMenu } from './TrackMenu';
import { TrackRow } from './TrackRow';
import { TrackSearchField } from './TrackSearchField';

interface Props {
  tracks: Track[];
  /** The mix that these tracks make up, if they are not the whole list. */
  mixId?: string;
  /** Scrolls away with the list. */
  header: ReactNode;
  inTabs?: boolean;
  /** Makes it a picker: it is always selecting, and this draws what to do with the selection. */
  renderPickAction?: (selected: Track[]) => ReactNode;
}

/** A screen that is a list of tracks, to search, play and select. */
export function TrackBrowser({ tracks, mixId, header, inTabs, renderPickAction }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const isSearchable = tracks.length > 1;
  if (!isSearchable && query !== '') setQuery('');
  const found = useMemo(() => searchTracks(tracks, query), [tracks, query]);
  const selection = useTrackSelection(tracks, renderPickAction !== undefined);
  const { play } = useTrackActions(mixId);
  const [menuTrack, setMenuTrack] = useState<Track | null>(null);
  const list = useRef<ListHandle<Track>>(null);
  const headerHeight = useRef(0);
  const { height } = useWindowDimensions();

  function startSearch(): void {
    // Brings the results out from under the keyboard.
    list.current?.scrollToOffset({ offset: headerHeight.current });
    prepareSearch(tracks);
  }

  const top = (
    <>
      <View
        className="gap-3 px-4 pt-4"
        onLayout={({ nativeEvent }) => void (headerHeight.current = nativeEvent.layout.height)}
      >
        {header}
      </View>
      {isSearchable && (
        <View className="flex-row flex-wrap items-center justify-end pb-2 pl-4 pr-2 pt-3">
          <TrackSearchField
            className="mr-2 grow basis-[8rem]"
            value={query}
            onChangeText={setQuery}
            onFocus={startSearch}
          />
          {!renderPickAction && <ListTools mixId={mixId} selection={selection} />}
        </View>
      )}
      {!isSearchable && <View className="h-3" />}
      {isSearchable && found.length === 0 && (
        <EmptyState icon="search" message="No track matches. Try fewer words." />
      )}
    </>
  );

  return (
    <Page
      inTabs={inTabs}
      scrolls={false}
      footer={
        selection.ids ? (
          <SelectionBar selection={selection} found={found} isSearching={found !== tracks}>
            {renderPickAction?.(selection.tracks) ?? <SelectionActions selection={selection} mixId={mixId} />}
          </SelectionBar>
        ) : (
          tracks.length > 0 && <PlayerBar />
        )
      }
    >
      <List
        ref={list}
        data={found}
        renderItem={({ item }) => (
          <TrackRow
            track={item}
            isSelected={selection.ids?.has(item.id)}
            onPlay={play}
            onToggle={selection.toggle}
            onMenu={setMenuTrack}
          />
        )}
        ListHeaderComponent={top}
        // Room below the results keeps the field from jumping as they narrow.
        ListFooterComponent={<View style={{ height: query ? height * 0.7 : 8 }} />}
      />
      {menuTrack && <TrackMenu track={menuTrack} mixId={mixId} onClose={() => setMenuTrack(null)} />}
    </Page>
  );
}
