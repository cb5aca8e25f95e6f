import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RepCount } from '@/hooks/useRepCount';
import { useAppSelector } from '@/hooks/useStore';
import { selectLatestMax } from '@/store/selectors';
import { selectLastSession } from '@/store/workout/selectors';
import { likelyReps } from '@/training/likelyReps';
import { countOf } from '@/training/wording';
import type { PlanDay } from '@/types/plan';
import { Button } from '../ui/Button';

export function LikelyReps({ day, count }: { day: PlanDay; count: RepCount }): ReactElement {
  const last = useAppSelector(selectLastSession);
  const testedMax = useAppSelector(selectLatestMax);
  return (
    <View className="flex-row flex-wrap gap-1">
      {likelyReps(day, last, testedMax).map((reps) => (
        <Button
          key={reps}
          kind={reps === count.reps ? 'primary' : 'secondary'}
          label={String(reps)}
          spokenLabel={countOf(reps, 'rep')}
          className="grow"
          onPress={() => count.choose(reps)}
        />
      ))}
    </View>
  );
}
