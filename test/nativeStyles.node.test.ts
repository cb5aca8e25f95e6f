import { execFileSync } from 'node:child_process';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { palette } from '@/data/palette';

// Component tests do not resolve classes, and the browser gets other CSS, so this reads what a phone gets.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
  {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: ['ignore', 'pipe', 'ignore'],
  },
);
const { rules, rootVariables } = cssToReactNativeRuntime(css);

test('a phone has every colour in both themes', () => {
  for (const role of Object.keys(palette.light)) {
    expect(rootVariables[`--${role}`]).toEqual({ light: palette.light[role], dark: palette.dark[role] });
  }
});

test('a border colour sets no width', () => {
  expect(JSON.stringify(rules['border-hairline'])).toContain('borderColor');
  expect(JSON.stringify(rules['border-hairline'])).not.toContain('borderWidth');
});
