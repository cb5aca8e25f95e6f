import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { tryOutIn, type Check } from '@/training/ladder/tryOut';
import type { Fit } from '@/types/plan';
import type { LiveWorkout } from '@/types/workout';
import { Button } from '../ui/Button';
import { CheckDialog } from './CheckDialog';

const labels: Record<Check, string> = { canHang: 'Ready to try a hang?', canLower: 'Ready to try lowering?' };

/** Invites the trainee, between two sets, to show what opens the next movement. */
export function TryOut({ workout, fit }: { workout: LiveWorkout; fit: Fit }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const check = tryOutIn(workout, fit);
  if (!check) return null;
  return (
    <View className="items-center">
      <Button kind="secondary" icon="trending-up" label={labels[check]} onPress={() => setIsOpen(true)} />
      {isOpen && <CheckDialog check={check} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
