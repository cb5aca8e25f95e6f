import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '@/hooks/useStore';
import { buzz } from '@/store/coach/feedback';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { PoseDrawing } from './PoseDrawing';

export function FirstPullUpCheer(): ReactElement {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(buzz('confirm'));
  }, [dispatch]);
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-3 rounded-card bg-well p-3">
      <View className="w-20">
        <PoseDrawing pose={{ view: 'front', lift: 1, isCheered: true }} height={128} />
      </View>
      <View className="shrink grow basis-[8rem] gap-1">
        <Icon name="award" tone="passed" size={28} />
        <Text variant="heading" tone="passed">
          Your first pull-up!
        </Text>
        <Text variant="small" tone="second">
          You lifted your whole body with your arms. No rep is harder to earn than this one.
        </Text>
      </View>
    </View>
  );
}
