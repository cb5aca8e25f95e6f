import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { selectPastSessions } from '@/store/selectors';
import { lastWorkoutLike } from '@/training/lastWorkoutLike';
import { isShort } from '@/training/scoring';
import { exerciseAt, targetText } from '@/training/sets';
import { repsOf } from '@/training/wording';
import type { LiveWorkout, SetLog } from '@/types/workout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CorrectSetDialog } from './CorrectSetDialog';

const CELL =
  'min-h-12 min-w-[17%] grow flex-row items-center justify-center gap-0.5 rounded-input border px-1';

interface CellProps {
  number: number;
  target: string;
  /** The target in words, for a screen reader. */
  planned: string;
  set: SetLog | undefined;
  isNext: boolean;
  onCorrect: (set: SetLog) => void;
}

const SetCell = memo(function SetCell({
  number,
  target,
  planned,
  set,
  isNext,
  onCorrect,
}: CellProps): ReactElement {
  return set ? (
    <Touchable
      role="button"
      aria-label={`Correct set ${number}: ${set.actualReps} of ${planned}`}
      onPress={() => onCorrect(set)}
      className={`${CELL} border-hairline bg-card active:opacity-60`}
    >
      <Icon
        name={isShort(set) ? 'arrow-down' : 'check'}
        size={14}
        tone={isShort(set) ? 'caution' : 'passed'}
      />
      <Text variant="figure">{set.actualReps}</Text>
    </Touchable>
  ) : (
    <View
      accessible
      role="img"
      aria-label={`Set ${number}: ${planned}`}
      className={`${CELL} ${isNext ? 'border-strong bg-strong' : 'border-well bg-well'}`}
    >
      <Text variant="figure" tone={isNext ? 'page' : 'second'}>
        {target}
      </Text>
    </View>
  );
});

/** All of the day's sets. A logged one opens for correction. */
export function SetStrip({ workout }: { workout: LiveWorkout }): ReactElement {
  const { day, sets } = workout;
  const last = useAppSelector((state) => lastWorkoutLike(selectPastSessions(state), workout));
  const [correcting, setCorrecting] = useState<SetLog | null>(null);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-1.5">
        {day.sets.map((target, index) => (
          <SetCell
            key={index}
            number={index + 1}
            target={targetText(day, index)}
            planned={repsOf(target, exerciseAt(day, index))}
            set={sets[index]}
            isNext={index === sets.length}
            onCorrect={setCorrecting}
          />
        ))}
      </View>
      {last && (
        <Text variant="small" tone="quiet">
          {`Last time: ${last.sets.map((set) => set.actualReps).join(', ')}`}
        </Text>
      )}
      {correcting && <CorrectSetDialog set={correcting} onClose={() => setCorrecting(null)} />}
    </View>
  );
}
