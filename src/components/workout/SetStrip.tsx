import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { selectPastSessions } from '@/store/selectors';
import { lastWorkoutLike } from '@/training/lastWorkoutLike';
import { movementAt } from '@/training/planDay';
import { isShort } from '@/training/scoring';
import { targetText } from '@/training/sets';
import { repsOf } from '@/training/wording';
import type { LiveWorkout, SetLog } from '@/types/workout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CorrectSetDialog } from './CorrectSetDialog';

const CELL =
  'min-h-12 min-w-[17%] grow flex-row items-center justify-center gap-0.5 rounded-input border px-1';

/** All of the day's sets. A logged one opens for correction. */
export function SetStrip({ workout }: { workout: LiveWorkout }): ReactElement {
  const { day, sets } = workout;
  const last = useAppSelector((state) => lastWorkoutLike(selectPastSessions(state), workout));
  const [correcting, setCorrecting] = useState<SetLog | null>(null);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-1.5">
        {day.sets.map((target, index) => {
          const set = sets[index];
          const planned = repsOf(target, movementAt(day, index));
          return set ? (
            <Touchable
              key={index}
              role="button"
              aria-label={`Correct set ${index + 1}: ${set.actualReps} of ${planned}`}
              onPress={() => setCorrecting(set)}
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
              key={index}
              accessible
              role="img"
              aria-label={`Set ${index + 1}: ${planned}`}
              className={`${CELL} ${index === sets.length ? 'border-strong bg-strong' : 'border-well bg-well'}`}
            >
              <Text variant="figure" tone={index === sets.length ? 'page' : 'second'}>
                {targetText(day, index)}
              </Text>
            </View>
          );
        })}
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
