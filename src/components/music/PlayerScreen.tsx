import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { leaveScreen } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { ALL_TRACKS } from '@/lib/music/mixNames';
import { clamp } from '@/lib/numbers';
import { selectPlayingMix } from '@/store/library/selectors';
import { positionChosen } from '@/store/music/commands';
import { selectCurrentTrack, selectPositionSec } from '@/store/music/selectors';
import { playerChanged } from '@/store/music/slice';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Icon } from '../ui/Icon';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { Cover } from './Cover';
import { MixButton } from './MixButton';
import { RepeatButton, ShuffleButton } from './ModeButtons';
import { SlideControl } from './SlideControl';
import { SoundProblem } from './SoundProblem';
import { TimeSlider } from './TimeSlider';
import { PlayButton, SkipButton } from './TransportButtons';
import { creditsOf } from './wording';

const COVER_SIZE = { min: 96, max: 320 };
/** The height of the header and the controls, which the cover must leave on the screen. */
const AROUND_COVER = 460;

/** Its own component, so that nothing else renders as a track plays. */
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

function useCoverSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(clamp(Math.min(width - 64, height - AROUND_COVER), COVER_SIZE));
}

export function PlayerScreen(): ReactElement {
  const track = useAppSelector(selectCurrentTrack);
  const source = useAppSelector((state) =>
    state.music.soloId === null ? (selectPlayingMix(state)?.name ?? ALL_TRACKS) : 'Max-effort track',
  );
  const coverSize = useCoverSize();
  return (
    <Page dense>
      <Header eyebrow={source} title="Player" onBack={leaveScreen} actions={<MixButton />} />
      <SoundProblem />
      {track ? (
        <View role="group" aria-label="Current track" className="grow justify-evenly gap-3">
          <View className="items-center">
            <Cover track={track} size={coverSize} />
          </View>
          <View className="gap-0.5">
            <Text testID="Current title" variant="heading" numberOfLines={2} className="text-center">
              {track.title}
            </Text>
            {track.artist || track.album ? (
              <Text tone="second" numberOfLines={1} className="text-center">
                {creditsOf(track)}
              </Text>
            ) : null}
          </View>
          <View className="gap-3">
            <SeekBar key={track.id} durationSec={track.durationSec} />
            <View className="flex-row items-center justify-between">
              <ShuffleButton trackId={track.id} />
              <SkipButton direction={-1} />
              <PlayButton isMain />
              <SkipButton direction={1} />
              <RepeatButton />
            </View>
            <VolumeBar />
          </View>
        </View>
      ) : (
        <EmptyState icon="music" message="There is nothing to play. Add tracks on Music." />
      )}
    </Page>
  );
}
