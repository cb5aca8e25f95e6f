import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import './slideControl.css';
import type { SliderProps } from './sliderProps';

/** The browser's own slider, since the library's web version takes no keyboard input. */
export function SlideControl({
  label,
  value,
  valueText,
  max,
  step,
  onSlide,
  onSettle,
}: SliderProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => {
    // React's onChange fires on every move. The element's own fires on letting go.
    const element = input.current;
    if (element) element.onchange = () => onSettle?.(element.valueAsNumber);
  }, [onSettle]);

  return (
    <input
      ref={input}
      type="range"
      className="slide-control"
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      max={max}
      step={step}
      onChange={(event) => onSlide(event.target.valueAsNumber)}
      style={{ '--filled': max > 0 ? Math.min(1, value / max) : 0 } as CSSProperties}
    />
  );
}
