import { memo, type ReactElement } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import type { Tone } from '@/data/palette';

const variants = {
  title: 'font-title text-3xl web:text-[length:min(1.875rem,11vw)] web:leading-[1.2]',
  heading: 'font-title text-xl web:text-[length:min(1.25rem,10vw)] web:leading-[1.4]',
  body: 'font-text text-base',
  label: 'font-label text-base',
  /** For the controls that stay at the bottom, which must leave room for the screen above them. */
  control: 'font-label text-base web:text-[length:min(1rem,6.5vw)] web:leading-[1.35]',
  largeControl: 'font-label text-xl web:text-[length:min(1.25rem,8vw)] web:leading-[1.35]',
  small: 'font-text text-sm',
  tiny: 'font-text text-xs',
  tab: 'font-label text-[12px] leading-[16px]',
  smallLabel: 'font-label text-sm',
  eyebrow:
    'font-label text-xs uppercase tracking-widest web:text-[length:min(0.75rem,5.5vw)] web:leading-[1.35]',
  smallFigure: 'font-figure text-sm',
  figure: 'font-figure text-xl',
  largeFigure: 'font-figure text-3xl',
  glyph: 'font-figure text-[18px] leading-[24px]',
  counterLarge: 'font-figure text-[168px] leading-[190px] tracking-[-8px]',
  counter: 'font-figure text-[104px] leading-[120px]',
  clock: 'font-figure text-[96px] leading-[112px] tracking-[-7px]',
};

/**
 * How far each follows the system's text size, where that is not to double. Some fill a shape or are huge
 * already, and a heading stops before one long word would break. The `web:` sizes do the same in a browser.
 */
const maxScale: Partial<Record<keyof typeof variants, number>> = {
  title: 1.3,
  heading: 1.6,
  eyebrow: 1.5,
  control: 1.3,
  largeControl: 1.3,
  glyph: 1,
  counterLarge: 1,
  counter: 1,
  clock: 1,
};

const tones: Record<Tone, string> = {
  strong: 'text-strong',
  second: 'text-second',
  quiet: 'text-quiet',
  passed: 'text-passed',
  caution: 'text-caution',
  danger: 'text-danger',
  page: 'text-page',
};

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
}

/** `className` is for placing it. Size and colour come from `variant` and `tone`. */
export const Text = memo(function Text({
  variant = 'body',
  tone = 'strong',
  className = '',
  ...props
}: Props): ReactElement {
  const headingLevel = { title: 1, heading: 2 }[variant as string];
  return (
    <PlainText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={maxScale[variant] ?? 2}
      className={`${variants[variant]} ${tones[tone]} ${className}`}
      {...props}
    />
  );
});
