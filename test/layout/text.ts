// Measures and wraps text with the shipped fonts.
import { readFileSync } from 'node:fs';
import { StyleSheet } from 'react-native';

const { openSync } = (global as any).fontkit;

// Jest turns an imported font into a number, so the files are read from the module's source.
const imports = readFileSync('src/data/fontFiles.ts', 'utf8').matchAll(/import (\w+) from '(.+\.ttf)'/g);
const files = {
  ...Object.fromEntries([...imports].map(([, family, path]) => [family, path])),
  feather: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf',
};
const fonts = new Map(
  Object.entries(files).map(([family, path]) => [family, openSync(`node_modules/${path}`) as any]),
);

export const isShipped = (family) => fonts.has(family);
const fontOf = ({ fontFamily }) => fonts.get(fontFamily) ?? fonts.get('HankenGrotesk');

/** The system's font draws what ours lacks. An emoji is the widest such glyph. */
const standInEms = (glyph) => (/\p{Extended_Pictographic}|\p{Script=Han}/u.test(glyph) ? 1.2 : 0.65);

const emsByText = new Map<string, number>();

function emsOf(text: string, style) {
  const key = `${style.fontFamily} ${text}`;
  if (!emsByText.has(key)) {
    const font = fontOf(style);
    const has = (letter) => font.hasGlyphForCodePoint(letter.codePointAt(0));
    const lacking = [...text].filter((letter) => !has(letter));
    const own = font.layout([...text].filter(has).join('')).advanceWidth / font.unitsPerEm;
    emsByText.set(
      key,
      lacking.reduce((sum, letter) => sum + standInEms(letter), own),
    );
  }
  return emsByText.get(key)!;
}

export interface Span {
  text: string;
  style: any;
}

/** A Text's runs, each with the style that it inherits and its sizes scaled as the phone would. */
export function spansOf({ props, children }, fontScale: number, inherited = {}): Span[] {
  const { allowFontScaling, maxFontSizeMultiplier } = props;
  const own = { allowFontScaling, maxFontSizeMultiplier, ...StyleSheet.flatten(props.style) };
  const style: any = {
    ...inherited,
    ...Object.fromEntries(Object.entries(own).filter(([, value]) => value !== undefined)),
  };
  const scale =
    style.allowFontScaling === false ? 1 : Math.min(fontScale, style.maxFontSizeMultiplier || Infinity);
  const { fontSize = 14, letterSpacing = 0 } = style;
  const { ascent, descent, lineGap, unitsPerEm } = fontOf(style);
  const lineHeight = style.lineHeight ?? (fontSize * (ascent - descent + lineGap)) / unitsPerEm;
  const scaled = {
    ...style,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: letterSpacing * scale,
  };
  return children.flatMap((child) =>
    typeof child === 'string'
      ? { text: style.textTransform === 'uppercase' ? child.toUpperCase() : child, style: scaled }
      : spansOf(child, fontScale, style),
  );
}

const widthOf = (text: string, style) =>
  emsOf(text, style) * style.fontSize + [...text].length * style.letterSpacing;

/** A line may end after a space, or after a dash or slash that no digit follows. */
const BREAKS = /(?<=[ \n])|(?<=\S[-–/])(?![\d\s/])/;
const endsWord = (text: string) => /[ \n\-–/]$/.test(text);

export interface Word {
  text: string;
  width: number;
  /** With the space after it. */
  advance: number;
}

export function wordsOf(spans: Span[]): Word[] {
  const words: Word[] = [];
  for (const { text, style } of spans) {
    text.split(BREAKS).forEach((piece, index) => {
      const last = words.at(-1);
      const start = index === 0 && last && !endsWord(last.text) ? words.pop()! : { text: '', advance: 0 };
      words.push({
        text: start.text + piece,
        width: start.advance + widthOf(piece.replace(/[ \n]$/, ''), style),
        advance: start.advance + widthOf(piece.replace('\n', ''), style),
      });
    });
  }
  return words;
}

/** The widest line and the number of lines. A word that is wider than `room` is broken, as a phone would. */
export function wrap(words: Word[], room: number) {
  let [widest, lines, used] = [0, 1, 0];
  for (const { text, width, advance } of words) {
    if (used > 0 && used + width > room + 0.01) [lines, used] = [lines + 1, 0];
    if (width > room + 0.01) lines += Math.ceil(width / Math.max(room, 1)) - 1;
    widest = Math.max(widest, used + width);
    used += advance;
    if (text.endsWith('\n')) [lines, used] = [lines + 1, 0];
  }
  // Both platforms give wrapped text all of the room.
  return {
    width:
      lines > 1 && words.reduce((sum, word) => sum + word.advance, 0) > room ? room : Math.min(widest, room),
    lines,
  };
}
