import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { ALL_TRACKS } from '@/lib/music/mixNames';
import { sizeText } from '@/lib/music/trackText';
import { countOf } from '@/lib/text';
import { surveyFiles } from '@/store/library/files';
import { selectPlayingMix, selectTracks } from '@/store/library/selectors';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AddButtons } from './AddButtons';
import { ImportStatus } from './ImportStatus';
import { LibraryNotices } from './LibraryNotices';
import { SoundProblem } from './SoundProblem';
import { TrackBrowser } from './TrackBrowser';

function Shortcut({ label, detail, href }: { label: string; detail: string; href: Href }): ReactElement {
  return (
    <Touchable
      role="button"
      onPress={() => router.push(href)}
      className="min-h-14 grow basis-[8.5rem] justify-center rounded-button border border-hairline bg-card px-3 py-2 active:opacity-60"
    >
      <Text variant="smallLabel">{label}</Text>
      <Text variant="tiny" tone="quiet" numberOfLines={1}>
        {detail}
      </Text>
    </Touchable>
  );
}

function Overview(): ReactElement {
  const count = useAppSelector(({ data }) => data.tracks.length);
  const hasMixes = useAppSelector(({ data }) => data.mixes.length > 0);
  const mixName = useAppSelector((state) => selectPlayingMix(state)?.name ?? ALL_TRACKS);
  const usedBytes = useAppSelector(({ library }) => library.folder?.usedBytes);
  const space = usedBytes ? ` · ${sizeText(usedBytes)}` : '';
  return (
    <>
      <Header
        eyebrow="Train by ear"
        title="Music"
        {...(count > 0 && { subtitle: countOf(count, 'track') + space, actions: <AddButtons compact /> })}
      />
      <ImportStatus />
      <SoundProblem />
      <LibraryNotices />
      {count === 0 && (
        <EmptyState icon="music" message="Add tracks from your files.">
          <AddButtons />
          <Text variant="small" tone="quiet" className="max-w-dialog text-center">
            Streaming from another app works too: it keeps playing while you train.
          </Text>
        </EmptyState>
      )}
      <View className="flex-row flex-wrap gap-2">
        {(count > 0 || hasMixes) && (
          <Shortcut
            label="Mixes"
            detail={hasMixes ? `Plays: ${mixName}` : 'What you train to'}
            href="/music/mixes"
          />
        )}
        <Shortcut label="During a workout" detail="Cues and max effort" href="/music/options" />
      </View>
    </>
  );
}

export function MusicScreen(): ReactElement {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(surveyFiles()), [dispatch]));
  return <TrackBrowser inTabs tracks={useAppSelector(selectTracks)} header={<Overview />} />;
}
