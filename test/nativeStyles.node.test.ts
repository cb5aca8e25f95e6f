import { palette } from '@/data/palette';
import { nativeStyles } from './layout/nativeStyles';

const { rules, rootVariables } = nativeStyles('ios');

test('a phone has every colour in both themes', () => {
  for (const role of Object.keys(palette.light)) {
    expect(rootVariables[`--${role}`]).toEqual({ light: palette.light[role], dark: palette.dark[role] });
  }
});

test('a border colour sets no width', () => {
  expect(JSON.stringify(rules['border-hairline'])).toContain('borderColor');
  expect(JSON.stringify(rules['border-hairline'])).not.toContain('borderWidth');
});

test('no type is sized in rem, which the text size would enlarge twice', () => {
  const inRem = Object.keys(rules).filter((name) => JSON.stringify(rules[name]).includes('"rem"'));
  expect(inRem).not.toEqual([]);
  expect(inRem.filter((name) => /^(text|leading|tracking)-/.test(name))).toEqual([]);
});
