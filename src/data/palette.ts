/** Every text colour reaches 4.5:1 on page, card and well. */
export const palette = {
  light: {
    page: '#f4f2ee',
    card: '#ffffff',
    well: '#ebe7df',
    hairline: '#ddd8ce',
    strong: '#26241f',
    second: '#5c594f',
    quiet: '#69655a',
    passed: '#1f704d',
    caution: '#7f5a10',
    danger: '#b03328',
  },
  dark: {
    page: '#171613',
    card: '#22201c',
    well: '#2d2a25',
    hairline: '#3a3731',
    strong: '#f1eee7',
    second: '#c4bfb2',
    quiet: '#a39e90',
    passed: '#62c79a',
    caution: '#e0b15c',
    danger: '#f08a80',
  },
};

export type Palette = typeof palette.light;

/** The colours that text and icons take. `page` is for use on a solid button. */
export type Tone = 'strong' | 'second' | 'quiet' | 'passed' | 'caution' | 'danger' | 'page';
