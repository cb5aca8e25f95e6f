import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';
import type { Tone } from '@/data/palette';
import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'strong' }: Props): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[tone]} />;
});
