import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { minutesAndSeconds } from '@/lib/text';
import { maxEffortChosen, maxEffortDropped } from '@/store/library/rules';
import { selectFaults, selectMaxEffortInTurn, selectTrack, selectTracks } from '@/store/library/selectors';
import { previewAsked } from '@/store/music/commands';
import { musicLimits, type MaxEffortTrack } from '@/types/music';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Cover } from './Cover';
import { TimeSlider } from './TimeSlider';
import { TrackName } from './TrackName';
import { TrackPickerDialog } from './TrackPickerDialog';

/** Plays the track from its start point for as long as this is mounted. A new `press` starts it again. */
function Preview({ trackId, startSec, press }: MaxEffortTrack & { press: object }): null {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(previewAsked({ trackId, startSec })), [dispatch, trackId, startSec, press]);
  useEffect(() => () => void dispatch(previewAsked(null)), [dispatch]);
  return null;
}

interface ChoiceProps extends MaxEffortTrack {
  isNext: boolean;
  isHeard: boolean;
  onListen: () => void;
}

function Choice({ trackId, startSec, isNext, isHeard, onListen }: ChoiceProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const track = useAppSelector((state) => selectTrack(state, trackId));
  const isFaulty = useAppSelector(({ library }) => trackId in library.faults);
  if (!track) return null;
  return (
    <View role="group" aria-label={track.title} className="gap-2 border-t border-hairline pt-3">
      <View className="flex-row items-center gap-3">
        <Cover track={track} size={44} />
        <TrackName
          track={track}
          note={`Starts at ${minutesAndSeconds(startSec)}${isNext ? ' · next' : ''}`}
          {...(isFaulty && { note: 'Add its file again', noteTone: 'caution' })}
        />
        <IconButton
          icon="x"
          label={`Drop ${track.title}`}
          className="-mr-2"
          onPress={() => dispatch(maxEffortDropped(trackId))}
        />
      </View>
      <View className="flex-row items-start gap-3">
        <IconButton
          kind="secondary"
          icon={isHeard ? 'square' : 'headphones'}
          label={isHeard ? 'Stop' : 'Listen'}
          disabled={isFaulty}
          onPress={onListen}
        />
        <View className="flex-1">
          <TimeSlider
            label="Start point"
            seconds={startSec}
            durationSec={track.durationSec}
            onChoose={(seconds) => dispatch(maxEffortChosen({ trackId, startSec: seconds }))}
          />
        </View>
      </View>
    </View>
  );
}

export function MaxEffortCard(): ReactElement {
  const dispatch = useAppDispatch();
  const [isPicking, setIsPicking] = useState(false);
  const [press, setPress] = useState<{ trackId: string } | null>(null);
  const choices = useAppSelector(({ data }) => data.soundSettings.maxEffortTracks);
  const nextId = useAppSelector((state) => selectMaxEffortInTurn(state)?.trackId);
  const soloId = useAppSelector(({ music }) => music.soloId);
  const faults = useAppSelector(selectFaults);
  const others = useAppSelector(selectTracks).filter(
    ({ id }) => !faults[id] && !choices.some(({ trackId }) => trackId === id),
  );
  const previewed = choices.find(({ trackId }) => trackId === press?.trackId);
  const firstLabel = others.length > 0 ? 'Choose a track' : 'Add a track on Music first';
  return (
    <Card>
      <Text variant="small" tone="second">
        A track for your last set, from the point that you choose. Your music goes on after it. Pick several,
        and they take turns.
      </Text>
      {choices.map((choice) => {
        const isHeard = choice === previewed && soloId === choice.trackId;
        return (
          <Choice
            key={choice.trackId}
            {...choice}
            isNext={choices.length > 1 && choice.trackId === nextId}
            isHeard={isHeard}
            onListen={() => setPress(isHeard ? null : { trackId: choice.trackId })}
          />
        );
      })}
      {(choices.length === 0 || others.length > 0) && choices.length < musicLimits.maxEffortTracks && (
        <Button
          kind="secondary"
          icon={choices.length === 0 ? 'zap' : 'plus'}
          label={choices.length === 0 ? firstLabel : 'Add another'}
          disabled={others.length === 0}
          onPress={() => setIsPicking(true)}
        />
      )}
      {press && previewed && <Preview {...previewed} press={press} />}
      {isPicking && (
        <TrackPickerDialog
          tracks={others}
          onClose={() => setIsPicking(false)}
          onPick={({ id }) => {
            setIsPicking(false);
            setPress(null);
            dispatch(maxEffortChosen({ trackId: id, startSec: 0 }));
          }}
        />
      )}
    </Card>
  );
}
