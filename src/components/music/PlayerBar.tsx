import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { selectCurrentTrack, selectPositionSec } from '@/store/music/selectors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PlayButton, SkipButton } from './TransportButtons';

/** Its own component, so that nothing else renders as a track plays. */
function Progress({ durationSec }: { durationSec: number }): ReactElement {
  const positionSec = useAppSelector(selectPositionSec);
  const percent = Math.min(100, (100 * positionSec) / Math.max(1, durationSec));
  return <View className="absolute bottom-0 left-0 h-0.5 bg-strong" style={{ width: `${percent}%` }} />;
}

/** The player in one row, under a list of tracks. It opens into the whole player. */
export const PlayerBar = memo(function PlayerBar(): ReactElement | null {
  const track = useAppSelector(selectCurrentTrack);
  if (!track) return null;
  return (
    <View
      role="group"
      aria-label="Current track"
      className="flex-row items-center overflow-hidden rounded-card border border-hairline bg-card py-1.5 pr-1"
    >
      <Touchable
        role="button"
        aria-label={`Open player: ${track.title}`}
        onPress={() => router.push('/music/player')}
        className="min-h-11 flex-1 flex-row items-center gap-2 pl-3 active:opacity-60"
      >
        <Icon name="chevron-up" tone="quiet" />
        {/* Large text grows less here, so that it stays one row. */}
        <View className="flex-1">
          <Text testID="Current title" variant="smallLabel" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {track.title}
          </Text>
          {track.artist ? (
            <Text variant="tab" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {track.artist}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <SkipButton direction={-1} />
      <PlayButton />
      <SkipButton direction={1} />
      <Progress durationSec={track.durationSec} />
    </View>
  );
});
