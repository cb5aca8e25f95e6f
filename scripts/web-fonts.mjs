import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const faces = [
  { family: 'Fraunces', typeface: 'fraunces', weight: 600 },
  { family: 'HankenGrotesk', typeface: 'hanken-grotesk', weight: 400 },
  { family: 'HankenGroteskBold', typeface: 'hanken-grotesk', weight: 700 },
  { family: 'JetBrainsMono', typeface: 'jetbrains-mono', weight: 600 },
];

// The title and text faces have no Cyrillic or Greek, so a face of the same character supplies those letters.
const scripts = ['cyrillic', 'greek'];
const standIns = [
  { family: 'Fraunces', typeface: 'literata', weight: 600, scripts },
  { family: 'HankenGrotesk', typeface: 'inter', weight: 400, scripts },
  { family: 'HankenGroteskBold', typeface: 'inter', weight: 700, scripts },
];

const fileOf = ({ typeface, weight }, script) => `${typeface}-${script}-${weight}-normal.woff2`;

/** What every screen needs. A browser fetches another script's file only when it meets one of its letters. */
export const latinFonts = faces.map((face) => `fonts/${fileOf(face, 'latin')}`);

export function writeWebFonts() {
  mkdirSync('public/fonts', { recursive: true });
  const rules = [...faces, ...standIns].flatMap((face) => {
    const source = `node_modules/@fontsource/${face.typeface}`;
    const ranges = JSON.parse(readFileSync(`${source}/unicode.json`, 'utf8'));
    return (face.scripts ?? Object.keys(ranges)).map((script) => {
      const file = fileOf(face, script);
      copyFileSync(`${source}/files/${file}`, `public/fonts/${file}`);
      return `@font-face{font-family:${face.family};src:url(${file});unicode-range:${ranges[script]};font-display:swap}`;
    });
  });
  writeFileSync('public/fonts/fonts.css', rules.join('\n'));
}
