import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { RepCount } from '@/hooks/useRepCount';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useAppSelector } from '@/hooks/useStore';
import { countOf } from '@/lib/text';
import { selectCoachBook } from '@/store/coach/selectors';
import { likelyReps, predictionFor } from '@/training/coach/prediction';
import type { LiveWorkout } from '@/types/workout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A narrower screen has room in one row for the middle five only. */
const SEVEN_FROM_WIDTH = 358;

/** The max-effort set's likely results, each one tap away. Seven wrap as four and three inside a card. */
export function LikelyReps({ workout, count }: { workout: LiveWorkout; count: RepCount }): ReactElement {
  const book = useAppSelector(selectCoachBook);
  const { day, startedAt, sets } = workout;
  const choices = useMemo(
    () => likelyReps(day, predictionFor(book, day, startedAt, sets)),
    [book, day, startedAt, sets],
  );
  const isNarrow = useScreenSize().width < SEVEN_FROM_WIDTH;
  const shown = isNarrow && choices.length > 5 ? choices.slice(1, -1) : choices;
  return (
    <View className="flex-row flex-wrap gap-[3px]">
      {[shown.slice(0, -3), shown.slice(-3)].map((group) => (
        <View key={group[0]} className="flex-row gap-[3px]" style={{ flexGrow: group.length }}>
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
