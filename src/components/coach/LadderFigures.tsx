import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { selectPlans } from '@/store/selectors';
import { ladderProgress, type Climb } from '@/training/coach/results';
import type { Session } from '@/types/workout';
import { Text } from '../ui/Text';

function Figure({ label, climb, unit = '' }: { label: string; climb: Climb; unit?: string }): ReactElement {
  return (
    <View accessible className="shrink grow basis-[7rem] rounded-button bg-well p-3">
      <Text variant="smallLabel" tone="second">
        {label}
      </Text>
      <Text variant="small" tone="second">
        <Text variant="figure">{climb.best}</Text>
        {unit}
        {climb.best > climb.first && `, up from ${climb.first}`}
      </Text>
    </View>
  );
}

/** Progress on the way to strict reps. */
export function LadderFigures({ sessions }: { sessions: Session[] }): ReactElement | null {
  const plans = useAppSelector(selectPlans);
  const { lowerSec, assistedReps } = useMemo(() => ladderProgress({ plans }, sessions), [plans, sessions]);
  if (!lowerSec && !assistedReps) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {lowerSec && <Figure label="Lowering time" climb={lowerSec} unit=" s" />}
      {assistedReps && <Figure label="Assisted reps" climb={assistedReps} />}
    </View>
  );
}
