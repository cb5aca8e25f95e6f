export interface SliderProps {
  label: string;
  value: number;
  /** The value as a screen reader should say it. */
  valueText: string;
  max: number;
  step: number;
  onSlide: (value: number) => void;
  /** Called once the thumb is let go. */
  onSettle?: (value: number) => void;
}
