import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch } from '@/hooks/useStore';
import { buzz } from '@/store/haptics';
import { loweringStarted, loweringStopped } from '@/store/music/slice';
import { beatAt } from '@/training/coach/loweringCount';
import { NoVoiceNotice } from '../music/VoiceNotices';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { PoseDrawing } from './PoseDrawing';

const CHECK_MS = 200;
const prompts = { climb: 'Step up to the top', lower: 'Lower slowly', done: 'That is the set' };

interface Props {
  reps: number;
  lowerSec: number;
  onClose: () => void;
}

/** Paces a whole set of negatives, so that no hand has to leave the bar. */
export function LoweringCount({ reps, lowerSec, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [startedAt] = useState(Date.now);
  const second = Math.max(0, Math.floor((useNow(CHECK_MS) - startedAt) / 1000));
  const { phase, rep, secondsLeft } = beatAt(second, reps, lowerSec);
  useEffect(() => {
    if (phase !== 'climb') void dispatch(buzz(phase === 'lower' ? 'tick' : 'confirm'));
  }, [dispatch, phase, secondsLeft]);
  useEffect(() => {
    dispatch(loweringStarted({ startedAt, reps, lowerSec }));
    return () => void dispatch(loweringStopped());
  }, [dispatch, startedAt, reps, lowerSec]);

  const isClimbing = phase === 'climb';
  return (
    <Dialog title={`Negative ${rep} of ${reps}`} onClose={onClose}>
      <View className="flex-row items-center rounded-card bg-well p-2">
        <View className="w-24">
          <PoseDrawing
            pose={{ scene: 'front', lift: isClimbing ? 1 : secondsLeft / lowerSec, hasBox: isClimbing }}
            height={156}
          />
        </View>
        <Text variant="counter" tone={isClimbing ? 'quiet' : 'strong'} className="flex-1 text-center">
          {secondsLeft}
        </Text>
      </View>
      <Text variant="title" aria-level={3} aria-live="polite" className="text-center">
        {prompts[phase]}
      </Text>
      <NoVoiceNotice />
      <Button
        label={phase === 'done' ? 'Close' : 'Stop the count'}
        kind={phase === 'done' ? 'primary' : 'secondary'}
        size="large"
        onPress={onClose}
      />
    </Dialog>
  );
}
