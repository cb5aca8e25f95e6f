import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { STRICT_FROM } from '@/data/levels';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useAppSelector } from '@/hooks/useStore';
import { selectTimeline } from '@/store/coach/selectors';
import { rangeText, reviewOf } from '@/training/coach/review';
import type { Session } from '@/types/workout';
import { Hairline } from '../ui/Card';
import { Text } from '../ui/Text';

/** On a narrower screen, words as large as the figure would push it onto a line of its own. */
const LARGE_WORDS_FROM_WIDTH = 340;

/** What a training day showed. It heads the verdict's card. */
export function WorkoutResult({ session }: { session: Session }): ReactElement | null {
  const timeline = useAppSelector(selectTimeline);
  const review = useMemo(() => reviewOf(timeline, session), [timeline, session]);
  const { width, fontScale } = useScreenSize();
  if (!review) return null;
  const { estimate, change, comparison } = review;
  const hasMax = estimate.reps > 0;
  if (!hasMax && !comparison) return null;
  return (
    <>
      <View className="gap-1">
        {hasMax && (
          <Text variant="title" aria-level={2}>
            <Text
              variant={width / fontScale < LARGE_WORDS_FROM_WIDTH ? 'heading' : 'title'}
              role="none"
              aria-level={undefined}
            >
              Estimated max
            </Text>
            {` ${estimate.reps}${change ? ',\n' : ''}`}
            {change && (
              <Text variant="heading" role="none" aria-level={undefined} tone="second">
                {change}
              </Text>
            )}
          </Text>
        )}
        {estimate.reps >= STRICT_FROM && estimate.low < estimate.high && (
          <Text variant="small" tone="quiet">
            {rangeText(estimate)}
          </Text>
        )}
        {comparison && (
          <Text tone={hasMax ? 'second' : 'strong'} className={hasMax ? 'pt-1' : ''}>
            {comparison}
          </Text>
        )}
      </View>
      <Hairline />
    </>
  );
}
