const DEFAULT_FONT_PX = 16;

/** react-native-web always answers 1, whatever the browser's text size. */
export const textScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;
