import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { movements } from '@/data/movements';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { exerciseAt } from '@/training/sets';
import type { WorkoutDay } from '@/types/workout';
import { Text } from '../ui/Text';
import { PoseDrawing } from './PoseDrawing';
import { keyPose } from './poses';

interface Props {
  day: WorkoutDay;
  index: number;
  /** The set's large figure. */
  children: ReactNode;
}

/** On a day that mixes movements, puts a set's drawing and name beside its figure. */
export function WithMovement({ day, index, children }: Props): ReactElement {
  const isTall = useIsTallScreen();
  if (!day.movements) return <>{children}</>;
  const movement = exerciseAt(day, index);
  const { name } = movements[movement];
  const detail =
    movement === 'band' && day.band
      ? `${day.band} band`
      : movement === 'negative' && day.lowerSec && `${day.lowerSec} s down`;
  return (
    <View className="items-center gap-1 self-stretch">
      <View className="flex-row flex-wrap items-center justify-center gap-x-3">
        <View
          role="img"
          aria-label={`Drawing: ${name}`}
          className={`rounded-button bg-well p-1 ${isTall ? 'w-[128px]' : 'w-[112px]'}`}
        >
          <PoseDrawing pose={keyPose(movement)} band={day.band} height={isTall ? 184 : 108} />
        </View>
        {children}
      </View>
      <Text variant="heading" role="none" aria-level={undefined} className="text-center">
        {detail ? `${name}, ${detail}` : name}
      </Text>
    </View>
  );
}
