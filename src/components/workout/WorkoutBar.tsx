import type { ReactElement } from 'react';
import { View } from 'react-native';
import { leaveScreen } from '@/hooks/navigation';
import { useWorkoutControls } from '@/hooks/useWorkoutControls';
import { caloriesFor, repsIn } from '@/training/scoring';
import { countOf, dayTitle, kcalText } from '@/training/wording';
import type { LiveWorkout } from '@/types/workout';
import { Button, IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

export function WorkoutBar({ workout }: { workout: LiveWorkout }): ReactElement {
  const { askToEnd } = useWorkoutControls();
  const reps = repsIn(workout.sets);
  return (
    <View className="-mx-2 -mt-2 flex-row items-center gap-1">
      <IconButton icon="chevron-down" label="Back" onPress={leaveScreen} />
      <View className="flex-1">
        <Text role="heading" aria-level={1} variant="eyebrow" tone="quiet">
          {workout.day.lighter ? 'Lighter today' : dayTitle(workout.day)}
        </Text>
        <Text
          variant="small"
          tone="second"
          maxFontSizeMultiplier={1.4}
          className="web:text-[length:min(0.875rem,5.5vw)] web:leading-[1.4]"
        >
          {`${countOf(reps, 'rep')} · about ${kcalText(caloriesFor(reps, workout.weightKg))}`}
        </Text>
      </View>
      <Button kind="quiet" label="End" spokenLabel="End workout" onPress={() => void askToEnd(workout)} />
    </View>
  );
}
