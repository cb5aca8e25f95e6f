import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { selectCurrentTrack } from '@/store/music/selectors';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Cover } from './Cover';
import { MixButton } from './MixButton';
import { PlayButton, SkipButton } from './TransportButtons';

const NAME_ROW = 'min-h-11 flex-1 flex-row items-center gap-3';

const CARD = 'rounded-card border border-hairline bg-card py-1 pl-2 pr-1';

const frames = {
  tabs: 'border-b border-hairline py-1.5 pl-4 pr-2',
  workout: CARD,
  summary: CARD,
};

export const MiniPlayer = memo(function MiniPlayer({
  placement,
}: {
  placement: keyof typeof frames;
}): ReactElement | null {
  const track = useAppSelector(selectCurrentTrack);
  const isSolo = useAppSelector(({ music }) => music.soloId !== null);
  // After a workout it is there only for music that plays, and stays when that is paused.
  const isPlaying = useAppSelector(({ music }) => placement === 'summary' && music.isPlaying);
  const [hasPlayed, setHasPlayed] = useState(isPlaying);
  if (isPlaying && !hasPlayed) setHasPlayed(true);
  if (!track || (placement === 'summary' && !hasPlayed)) return null;

  // There it may give up its place when the last rest ends.
  const isInWorkout = placement === 'workout';
  const note = isSolo ? 'Max-effort track' : track.artist;
  const name = (
    <>
      <Cover track={track} size={36} />
      {/* Large text grows less here, so that it stays one compact row. */}
      <View className="flex-1">
        <Text variant="smallLabel" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {track.title}
        </Text>
        {note ? (
          <Text variant="tab" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {note}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View className={`flex-row items-center gap-1 ${frames[placement]}`}>
      {placement === 'tabs' ? (
        <Touchable
          role="link"
          onPress={() => router.navigate('/music')}
          className={`${NAME_ROW} active:opacity-60`}
        >
          {name}
        </Touchable>
      ) : (
        <View className={NAME_ROW}>{name}</View>
      )}
      {isInWorkout && <MixButton />}
      <PlayButton fleeting={isInWorkout} />
      <SkipButton direction={1} fleeting={isInWorkout} />
    </View>
  );
});
