import type { ReactElement } from 'react';
import { View } from 'react-native';
import { showToast } from '@/hooks/overlays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { setupChanged } from '@/store/levels/rules';
import { selectSetup } from '@/store/levels/selectors';
import { FIRST_LOWER_SEC, HANG_SEC } from '@/training/ladder/ladder';
import type { Check } from '@/training/ladder/tryOut';
import { PoseDrawing } from '../movements/PoseDrawing';
import { keyPose, type Pose } from '../movements/poses';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

const checks: Record<Check, { title: string; pose: Pose; how: string; outcome: string }> = {
  canHang: {
    title: `Can you hang for ${HANG_SEC} seconds?`,
    pose: { scene: 'front', lift: 0 },
    how: 'Warm up, grip the bar and ease your weight off your feet. Keep the floor or a box within reach, and stop at any pain.',
    outcome: 'Scapular pulls are now in your plan.',
  },
  canLower: {
    title: `Can you lower yourself for ${FIRST_LOWER_SEC} seconds?`,
    pose: keyPose('negative'),
    how: 'Warm up, step up until your chin is over the bar, and lower to straight arms at one even speed. Try it once, with your feet ready to land. A drop does not count.',
    outcome: 'A few negatives are now in your plan.',
  },
};

/** Has the trainee try what a movement needs, before the plan asks for it. */
export function CheckDialog({ check, onClose }: { check: Check; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const setup = useAppSelector(selectSetup);
  const { title, pose, how, outcome } = checks[check];
  const confirm = (): void => {
    dispatch(setupChanged({ ...setup, [check]: true }));
    showToast({ message: outcome });
    onClose();
  };
  return (
    <Dialog title={title} onClose={onClose}>
      <View className="rounded-card bg-well p-2">
        <PoseDrawing pose={pose} height={140} />
      </View>
      <Text tone="second">{how}</Text>
      <Button label="Yes, I did it" onPress={confirm} />
      <Button label="Not yet" kind="quiet" onPress={onClose} />
    </Dialog>
  );
}
