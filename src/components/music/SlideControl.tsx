import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { usePalette } from '@/hooks/usePalette';
import type { SliderProps } from './sliderProps';

export function SlideControl({
  label,
  value,
  valueText,
  max,
  step,
  onSlide,
  onSettle,
}: SliderProps): ReactElement {
  const colors = usePalette();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={onSlide}
      onSlidingComplete={onSettle}
      minimumTrackTintColor={colors.strong}
      maximumTrackTintColor={colors.quiet}
      thumbTintColor={colors.strong}
      style={{ height: 44, flex: 1 }}
    />
  );
}
