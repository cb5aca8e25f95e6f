import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { palette, type Palette } from './src/data/palette';
import { COLUMN_WIDTH } from './src/data/sizes';

const variables = (colors: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(colors).map(([role, value]) => [`--${role}`, value]));

// Space is in pixels, so large text grows without pushing the gutters out.
const steps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48, 56, 64,
];

// A phone enlarges type by itself, so type in rem would grow twice there.
const isPhone = ['ios', 'android', 'native'].includes(process.env.NATIVEWIND_OS ?? '');
const typeSize = (px: number): string => (isPhone ? `${px}px` : `${px / 16}rem`);
const font = (size: number, line: number): [string, string] => [typeSize(size), typeSize(line)];

// On phones the preset makes `border-hairline` a width too, which would box in every ruled line.
const preset = require('nativewind/preset');
delete preset().theme?.extend?.borderWidth?.hairline;

export default {
  content: ['./app/**/*.tsx', './src/components/**/*.tsx'],
  // The variables below follow the system. NativeWind's default mode throws in a browser during development.
  darkMode: 'class',
  presets: [preset],
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset colours an empty field with this.
      gray: { 400: 'var(--quiet)' },
      scrim: 'rgba(0, 0, 0, 0.5)',
      ...Object.fromEntries(Object.keys(palette.light).map((role) => [role, `var(--${role})`])),
    },
    spacing: { px: '1px', ...Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])) },
    fontSize: {
      xs: font(12, 16),
      sm: font(14, 20),
      base: font(16, 24),
      xl: font(20, 28),
      '2xl': font(24, 32),
      '3xl': font(30, 36),
      field: typeSize(16),
      'number-field': typeSize(20),
    },
    borderRadius: {
      none: '0px',
      mark: '4px',
      input: '8px',
      button: '12px',
      card: '16px',
      dialog: '24px',
      full: '9999px',
    },
    extend: {
      fontFamily: {
        // A browser draws any letter that these lack in the second face. A phone reads only the first.
        title: ['Fraunces', 'sans-serif'],
        text: ['HankenGrotesk', 'sans-serif'],
        label: ['HankenGroteskBold', 'sans-serif'],
        figure: ['JetBrainsMono', 'monospace'],
      },
      maxWidth: { column: `${COLUMN_WIDTH}px`, dialog: '420px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palette.dark) },
      }),
    ),
  ],
} satisfies Config;
