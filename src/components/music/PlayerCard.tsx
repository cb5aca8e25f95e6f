import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { positionChosen } from '@/store/music/commands';
import { selectCurrentTrack, selectPositionSec } from '@/store/music/selectors';
import { playerChanged } from '@/store/music/slice';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Cover } from './Cover';
import { RepeatButton, ShuffleButton } from './ModeButtons';
import { SlideControl } from './SlideControl';
import { TimeSlider } from './TimeSlider';
import { PlayButton, SkipButton } from './TransportButtons';

/** The only part of the app that reads the position, so the only one that renders as a track plays. */
function SeekBar({ durationSec }: { durationSec: number }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <TimeSlider
      label="Position"
      seconds={useAppSelector(selectPositionSec)}
      durationSec={durationSec}
      onChoose={(seconds) => dispatch(positionChosen(seconds))}
    />
  );
}

function VolumeBar(): ReactElement {
  const dispatch = useAppDispatch();
  const percent = useAppSelector(({ data }) => Math.round(data.player.volume * 100));
  return (
    <View className="-mb-2 flex-row items-center gap-3">
      <Icon name={percent === 0 ? 'volume-x' : 'volume-1'} size={18} tone="quiet" />
      <SlideControl
        label="Volume"
        value={percent}
        valueText={`${percent}%`}
        max={100}
        step={5}
        onSlide={(value) => dispatch(playerChanged({ volume: value / 100 }))}
      />
      <Icon name="volume-2" size={18} tone="quiet" />
    </View>
  );
}

/** While it is scrolled away, the mini player has Play and Next instead. */
export function PlayerCard({ isScrolledAway }: { isScrolledAway: boolean }): ReactElement | null {
  const track = useAppSelector(selectCurrentTrack);
  const status = useAppSelector(({ music }) => {
    if (music.soloId !== null) return 'Max-effort track';
    return music.isPlaying ? 'Now playing' : 'Ready';
  });
  if (!track) return null;

  return (
    <Card role="group" aria-label="Current track">
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-3">
        <Cover track={track} size={88} />
        <View className="flex-1 basis-[8rem] gap-0.5">
          <Text variant="eyebrow" tone="quiet">
            {status}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {track.title}
          </Text>
          {track.artist ? (
            <Text tone="second" numberOfLines={1}>
              {track.artist}
            </Text>
          ) : null}
        </View>
      </View>
      <View className="-mt-2">
        <SeekBar key={track.id} durationSec={track.durationSec} />
      </View>
      <View className="h-16 flex-row items-center justify-between">
        <ShuffleButton trackId={track.id} />
        <SkipButton direction={-1} />
        {!isScrolledAway && <PlayButton isMain />}
        {!isScrolledAway && <SkipButton direction={1} />}
        <RepeatButton />
      </View>
      <VolumeBar />
    </Card>
  );
}
