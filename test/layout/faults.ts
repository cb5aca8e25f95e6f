// What is wrong with a laid-out screen, in words that name the place.
import { isShipped } from './text';
import { allBoxes, type Box } from './yoga';

/** Sizes are rounded to the screen's pixels. */
const SLACK = 0.7;
const THUMB = 44;
/** A footer or a banner must leave at least this much of a page to scroll in. */
const LEAST_SCROLL_HEIGHT = 96;
const CONTROLS = ['button', 'tab', 'switch', 'radio', 'checkbox', 'link'];

function nameOf(box: Box) {
  const words = allBoxes(box).flatMap(({ text }) =>
    text
      ? text.spans
          .filter(({ style }) => style.fontFamily !== 'feather')
          .map((span) => span.text)
          .join('')
      : [],
  );
  return `“${(box.props.accessibilityLabel ?? box.props['aria-label'] ?? (words.join(' ').trim() || box.type)).slice(0, 48)}”`;
}

function* textFaults(box: Box) {
  const { text, props, width, padding } = box;
  if (!text) return;
  for (const { style } of text.spans) {
    if (!isShipped(style.fontFamily)) yield `${nameOf(box)} has no shipped font`;
    if (!style.color) yield `${nameOf(box)} has no colour`;
  }
  // A name may end in an ellipsis, and a line of typing scrolls. A number must show whole.
  const mayBeCut =
    box.type === 'TextInput'
      ? !['numeric', 'decimal'].includes(props.inputMode)
      : props.adjustsFontSizeToFit || (props.numberOfLines && props.ellipsizeMode !== 'clip');
  if (mayBeCut) return;
  // An email address has no better place to break.
  for (const word of text.words)
    if (!word.text.includes('@') && word.width > width - padding[0] - padding[2] + SLACK)
      yield `“${word.text.trim()}” is wider than its box`;
}

function* overflows(box: Box) {
  const scrolls = box.type === 'RCTScrollView' && (box.props.horizontal ? 'across' : 'down');
  for (const child of box.children.filter(({ style }) => style.position !== 'absolute')) {
    // A negative margin is meant to reach outside.
    const [left, top, right, bottom] = child.margin.map((margin) => Math.max(0, -margin) + SLACK);
    if (scrolls !== 'across' && (child.left < -left || child.left + child.width > box.width + right))
      yield `${nameOf(child)} sticks out sideways`;
    if (scrolls !== 'down' && (child.top < -top || child.top + child.height > box.height + bottom))
      yield `${nameOf(child)} is taller than its room`;
  }
}

/** Children that share a row out by percentage must fit it: six sixths that round up wrap five and one. */
function* unevenColumns({ style, children, width, padding }: Box) {
  const share = parseFloat(/^(.+)%$/.exec(children[0]?.style.width)?.[1] ?? '');
  if (
    style.flexWrap !== 'wrap' ||
    !share ||
    !children.every((child) => child.style.width === children[0].style.width)
  )
    return;
  const isWidened = children[0].width > ((width - padding[0] - padding[2]) * share) / 100 + SLACK;
  const meant = Math.min(children.length, Math.round(100 / share));
  const fitted = children.filter(({ top }) => top === children[0].top).length;
  if (fitted < meant && !isWidened)
    yield `the row from ${nameOf(children[0])} holds ${fitted} of its ${meant} columns`;
}

function* smallParts(box: Box) {
  const { type, props, width, height, children } = box;
  const isControl = type === 'TextInput' || CONTROLS.includes(props.role ?? props.accessibilityRole);
  if (isControl && Math.min(width, height) < THUMB - SLACK) yield `${nameOf(box)} is under ${THUMB} points`;
  if (type === 'RCTScrollView' && height + SLACK < Math.min(LEAST_SCROLL_HEIGHT, children[0].height))
    yield `${nameOf(box)} has too little room to scroll in`;
}

/** Text that cannot be scrolled out from beneath the status bar or the home bar. */
function* underBars(box: Box, from: number, to: number) {
  if (box.text && (box.top < from - SLACK || box.top + box.height > to + SLACK))
    yield `${nameOf(box)} lies under a system bar`;
  const scrollable = box.type === 'RCTScrollView' ? Math.max(0, box.children[0].height - box.height) : 0;
  for (const child of box.children) yield* underBars(child, from - box.top, to - box.top + scrollable);
}

export const faultsOf = (root: Box, { top, bottom }): string[] => [
  ...allBoxes(root).flatMap((box) => [
    ...textFaults(box),
    ...overflows(box),
    ...unevenColumns(box),
    ...smallParts(box),
  ]),
  ...underBars(root, top, root.height - bottom),
];
