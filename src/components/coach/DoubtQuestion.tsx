import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { doubtSettled } from '@/store/coach/rules';
import { selectDoubt } from '@/store/coach/selectors';
import type { Doubt } from '@/training/coach/progress';
import { doubtText } from '@/training/coach/wording';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export const DOUBT_TITLE = 'Is that result right?';

export function DoubtAnswers(): ReactElement | null {
  const dispatch = useAppDispatch();
  const doubt = useAppSelector(selectDoubt);
  if (!doubt) return null;
  const settle = (isTrusted: boolean): void => void dispatch(doubtSettled({ isTrusted, now: Date.now() }));
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={`Go by my test: ${doubt.test.reps}`}
        kind="secondary"
        className="shrink grow"
        onPress={() => settle(true)}
      />
      <Button
        label={`Go by my workouts: ${doubt.expected}`}
        kind="secondary"
        className="shrink grow"
        onPress={() => settle(false)}
      />
    </View>
  );
}

/** Asked before anything is fitted to a test that the workouts contradict. It goes inside a card. */
export function DoubtQuestion({ doubt }: { doubt: Doubt }): ReactElement {
  const cause =
    doubt.test.reps > doubt.expected
      ? 'It may be a typing slip, or you may have had more in you all along.'
      : 'It may have been an off day, or a typing slip.';
  return (
    <>
      <View className="gap-1">
        <Text variant="heading">{DOUBT_TITLE}</Text>
        <Text tone="second">{`${doubtText(doubt)} ${cause}`}</Text>
      </View>
      <DoubtAnswers />
    </>
  );
}
