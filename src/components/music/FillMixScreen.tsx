import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { leaveScreen } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addedToMix } from '@/store/library/rules';
import { selectMix, selectTracks } from '@/store/library/selectors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { MixGone } from './MixGone';
import { TrackBrowser } from './TrackBrowser';

/** Picks from the tracks that a mix lacks. */
export function FillMixScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { mixId } = useLocalSearchParams<{ mixId: string }>();
  const mix = useAppSelector((state) => selectMix(state, mixId));
  const tracks = useAppSelector(selectTracks);
  const others = useMemo(() => {
    const inMix = new Set(mix?.trackIds);
    return tracks.filter(({ id }) => !inMix.has(id));
  }, [tracks, mix]);
  if (!mix) return <MixGone />;

  return (
    <TrackBrowser
      tracks={others}
      header={
        <>
          <Header eyebrow={mix.name} title="Choose tracks" onBack={leaveScreen} />
          {others.length === 0 && (
            <EmptyState icon="music" message="There are no other tracks. Add more on Music." />
          )}
        </>
      }
      renderPickAction={(selected) => (
        <Button
          label="Add to mix"
          disabled={selected.length === 0}
          onPress={() => {
            leaveScreen();
            dispatch(addedToMix({ mixId, trackIds: selected.map(({ id }) => id) }));
          }}
        />
      )}
    />
  );
}
