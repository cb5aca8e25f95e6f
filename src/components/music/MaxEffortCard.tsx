import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { previewAsked } from '@/store/music/commands';
import { selectCurrentTrack } from '@/store/music/selectors';
import { maxEffortChosen, maxEffortDropped } from '@/store/library/rules';
import type { MaxEffortTrack, Track } from '@/types/music';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Cover } from './Cover';
import { TimeSlider } from './TimeSlider';
import { TrackName } from './TrackName';
import { TrackPickerDialog } from './TrackPickerDialog';

/** Lasts as long as it is mounted, and follows the start point. */
function Preview({ trackId, startSec }: MaxEffortTrack): null {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(previewAsked({ trackId, startSec })), [dispatch, trackId, startSec]);
  useEffect(() => () => void dispatch(previewAsked(null)), [dispatch]);
  return null;
}

function ChosenTrack({
  track,
  startSec,
  onReplace,
}: {
  track: Track;
  startSec: number;
  onReplace: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [previews, setPreviews] = useState(0);
  const isFaulty = useAppSelector(({ library }) => track.id in library.faults);
  const isHeard = useAppSelector(({ music }) => music.soloId === track.id) && previews > 0;
  const save = (maxEffort: MaxEffortTrack): void => void dispatch(maxEffortChosen(maxEffort));
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Cover track={track} size={56} />
        <TrackName track={track} {...(isFaulty && { note: 'Add its file again', noteTone: 'caution' })} />
        <IconButton
          icon="x"
          label="Use no max-effort track"
          className="-mr-2"
          onPress={() => dispatch(maxEffortDropped(track.id))}
        />
      </View>
      <View>
        <Text variant="smallLabel" tone="second">
          Start point
        </Text>
        <TimeSlider
          label="Start point"
          seconds={startSec}
          durationSec={track.durationSec}
          onChoose={(seconds) =>
            save({
              trackId: track.id,
              startSec: Math.min(seconds, Math.max(0, Math.floor(track.durationSec) - 1)),
            })
          }
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          icon={isHeard ? 'square' : 'headphones'}
          label={isHeard ? 'Stop' : 'Listen'}
          disabled={isFaulty}
          className="grow"
          onPress={() => setPreviews(isHeard ? 0 : previews + 1)}
        />
        <Button kind="secondary" label="Change track" className="grow" onPress={onReplace} />
      </View>
      {previews > 0 && <Preview key={previews} trackId={track.id} startSec={startSec} />}
    </>
  );
}

export function MaxEffortCard(): ReactElement {
  const dispatch = useAppDispatch();
  const [isPicking, setIsPicking] = useState(false);
  const maxEffort = useAppSelector(({ data }) => data.soundSettings.maxEffortTracks.at(-1));
  const track = useAppSelector(({ data }) => data.tracks.find(({ id }) => id === maxEffort?.trackId));
  const hasTracks = useAppSelector((state) => selectCurrentTrack(state) !== undefined);
  return (
    <Card>
      <Text variant="small" tone="second">
        It comes in at your start point as the last rest ends. After the set, your music goes on where it left
        off.
      </Text>
      {maxEffort && track ? (
        <ChosenTrack
          key={track.id}
          track={track}
          startSec={maxEffort.startSec}
          onReplace={() => setIsPicking(true)}
        />
      ) : (
        <Button
          kind="secondary"
          icon="zap"
          label={hasTracks ? 'Choose a track' : 'Add a track on Music first'}
          disabled={!hasTracks}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <TrackPickerDialog
          onClose={() => setIsPicking(false)}
          onPick={({ id }) => {
            setIsPicking(false);
            if (id !== track?.id) dispatch(maxEffortChosen({ trackId: id, startSec: 0 }));
          }}
        />
      )}
    </Card>
  );
}
