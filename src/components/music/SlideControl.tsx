import Slider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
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
  const isHeld = useRef(false);
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      maximumValue={max}
      step={step}
      tapToSeek
      onSlidingStart={() => void (isHeld.current = true)}
      // A screen reader moves the thumb without holding it or letting go.
      onValueChange={(next) => (isHeld.current ? onSlide : (onSettle ?? onSlide))(next)}
      onSlidingComplete={(next) => {
        isHeld.current = false;
        onSettle?.(next);
      }}
      minimumTrackTintColor={colors.strong}
      maximumTrackTintColor={colors.quiet}
      thumbTintColor={colors.strong}
      style={{ height: 44, flex: 1 }}
    />
  );
}
