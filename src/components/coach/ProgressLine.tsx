import type { ReactElement } from 'react';
import { View } from 'react-native';

/** How far along the way to a goal. It is only a picture: the words beside it give the figures. */
export function ProgressLine({ share }: { share: number }): ReactElement {
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-hairline">
      <View className="h-full rounded-full bg-strong" style={{ width: `${Math.min(100, 100 * share)}%` }} />
    </View>
  );
}
