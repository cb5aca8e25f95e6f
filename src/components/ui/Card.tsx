import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`gap-3 rounded-card border border-hairline bg-card p-4 ${className}`} {...props} />;
}

export function Hairline(): ReactElement {
  return <View className="h-px bg-hairline" />;
}
