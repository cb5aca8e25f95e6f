import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';

/** The end of a dialog: its actions, and under them the way out. */
export function DialogButtons({
  onCancel,
  children,
}: {
  onCancel: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      {children}
      <Button kind="quiet" label="Cancel" onPress={onCancel} />
    </View>
  );
}
