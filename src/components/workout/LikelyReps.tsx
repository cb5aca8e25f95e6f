import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { RepCount } from '@/hooks/useRepCount';
import { useAppSelector } from '@/hooks/useStore';
import { countOf } from '@/lib/text';
import { selectCoachBook } from '@/store/coach/selectors';
import { likelyReps, predictionFor } from '@/training/coach/prediction';
import type { LiveWorkout } from '@/types/workout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The max-effort set's likely results, each one tap away. Seven wrap as four and three on a narrow screen. */
export function LikelyReps({ workout, count }: { workout: LiveWorkout; count: RepCount }): ReactElement {
  const book = useAppSelector(selectCoachBook);
  const { day, startedAt, sets } = workout;
  const choices = useMemo(
    () => likelyReps(day, predictionFor(book, day, startedAt, sets)),
    [book, day, startedAt, sets],
  );
  return (
    <View className="flex-row flex-wrap gap-1">
      {[choices.slice(0, -3), choices.slice(-3)].map((group) => (
        <View key={group[0]} className="flex-row gap-1" style={{ flexGrow: group.length }}>
          {group.map((reps) => (
            <Touchable
              key={reps}
              role="button"
              aria-label={countOf(reps, 'rep')}
              onPress={() => count.choose(reps)}
              className={`min-h-12 min-w-[44px] grow items-center justify-center rounded-button border active:opacity-60 ${reps === count.reps ? 'border-strong bg-strong' : 'border-hairline bg-card'}`}
            >
              <Text variant="glyph" tone={reps === count.reps ? 'page' : 'strong'}>
                {reps}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
