import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '@/hooks/useStore';
import { buzz } from '@/store/haptics';
import { Reveal } from '../goal/Reveal';
import { Text } from '../ui/Text';
import { PoseDrawing } from './PoseDrawing';

export function FirstPullUpCheer(): ReactElement {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(buzz('confirm'));
  }, [dispatch]);
  return (
    <View className="gap-2 overflow-hidden rounded-card bg-well p-4">
      <Reveal>
        <PoseDrawing pose={{ scene: 'front', lift: 1, isCheered: true }} height={168} />
      </Reveal>
      <Text variant="title" aria-level={3} tone="passed" className="text-center">
        Your first pull-up!
      </Text>
      <Text variant="small" tone="second" className="text-center">
        You lifted your whole body with your arms. No rep is harder to earn than this one.
      </Text>
    </View>
  );
}
