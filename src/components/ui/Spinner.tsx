import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

export function Spinner({ label }: { label: string }): ReactElement {
  return <ActivityIndicator aria-label={label} color={usePalette().second} className="grow p-4" />;
}
