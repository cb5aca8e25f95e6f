// Lays a rendered tree out with Yoga, the engine that React Native uses on phones.
import { StyleSheet } from 'react-native';
import { spansOf, wordsOf, wrap, type Span, type Word } from './text';

const { Yoga, yogaEnums } = global as any;
const { Align, Edge, Errata, FlexDirection, Gutter, Justify, MeasureMode, Overflow, PositionType, Wrap } =
  yogaEnums;

const config = Yoga.Config.create();
config.setErrata(Errata.All);
config.setPointScaleFactor(3);

export interface Box {
  type: string;
  props: any;
  style: any;
  children: Box[];
  text?: { spans: Span[]; words: Word[] };
  /** Within the parent. */
  left: number;
  top: number;
  width: number;
  height: number;
  /** Left, top, right and bottom. The padding includes the border. */
  margin: number[];
  padding: number[];
}

const pascal = (name: string) => name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());
const SIDES = [Edge.Left, Edge.Top, Edge.Right, Edge.Bottom];
const EDGES = { '': Edge.All, Block: Edge.Vertical, Inline: Edge.Horizontal, ...Edge };
const KEYWORDS = {
  flexDirection: FlexDirection,
  flexWrap: { ...Wrap, Nowrap: Wrap.NoWrap },
  justifyContent: Justify,
  alignItems: Align,
  alignSelf: Align,
  alignContent: Align,
  overflow: Overflow,
};
const GUTTERS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };

function setStyle(node, name: string, value) {
  const edged = /^(margin|padding|inset)(\w*)$|^(border)(\w*)Width$/.exec(name);
  if (edged) {
    const setter = { margin: 'setMargin', padding: 'setPadding', inset: 'setPosition', border: 'setBorder' }[
      edged[1] ?? edged[3]
    ]!;
    node[setter](EDGES[edged[2] ?? edged[4]], value);
  } else if (/^(left|top|right|bottom|start|end)$/.test(name)) node.setPosition(Edge[pascal(name)], value);
  else if (name === 'position') node.setPositionType(PositionType[pascal(value)]);
  else if (name in KEYWORDS) node[`set${pascal(name)}`](KEYWORDS[name][pascal(value)]);
  else if (name in GUTTERS) node.setGap(GUTTERS[name], value);
  else if (/^((min|max)?(width|height)|flex(Grow|Shrink|Basis)?|aspectRatio)$/i.test(name))
    node[`set${pascal(name)}`](value);
}

/** Styles that Jest's stand-ins leave out, and the sizes of views that the system draws. */
function builtInStyle({ type, props }) {
  if (type === 'RCTScrollView')
    return {
      flexGrow: 1,
      flexShrink: 1,
      overflow: 'scroll',
      flexDirection: props.horizontal ? 'row' : 'column',
    };
  return {
    Modal: { flex: 1 },
    ActivityIndicator: { minWidth: 20, minHeight: 20 },
    RNCSlider: { height: 40 },
    RNDateTimePicker: { height: 216 },
  }[type];
}

function textOf({ type, props, children }, fontScale: number) {
  if (type !== 'Text' && type !== 'TextInput') return undefined;
  const spans = spansOf(
    { props, children: type === 'Text' ? children : [props.value || props.placeholder || ' '] },
    fontScale,
  );
  return { spans, words: wordsOf(spans) };
}

/** Screens beneath the open one stay mounted, and so do the other tabs. */
export const isDrawn = (element) =>
  typeof element !== 'string' &&
  StyleSheet.flatten(element.props.style)?.display !== 'none' &&
  !(element.type === 'RNSScreen' && (element.props['aria-hidden'] || element.props.activityState === 0)) &&
  element.type !== 'RNSScreenStackHeaderConfig';

/** Returns a node, and a function that reads its box once it is laid out. */
function build(element, fontScale: number, givenStyle?) {
  const { type, props } = element;
  const style: any = StyleSheet.flatten([builtInStyle(element), props.style, givenStyle]);
  const node = Yoga.Node.create(config);
  for (const [name, value] of Object.entries(style)) if (value != null) setStyle(node, name, value);

  const text = textOf(element, fontScale);
  if (text) {
    const mostLines = type === 'TextInput' && !props.multiline ? 1 : props.numberOfLines || Infinity;
    const lineHeight = Math.max(0, ...text.spans.map((span) => span.style.lineHeight));
    node.setMeasureFunc((room, mode) => {
      const { width, lines } = wrap(text.words, mode === MeasureMode.Undefined ? Infinity : room);
      return { width: Math.ceil(width * 3) / 3, height: Math.min(lines, mostLines) * lineHeight };
    });
  }
  const contentStyle = type === 'RCTScrollView' && [
    props.horizontal && { flexDirection: 'row' },
    props.contentContainerStyle,
  ];
  // A drawing places its own parts, and a Modal is a root of its own.
  const parts =
    text || type === 'RNSVGSvgView'
      ? []
      : element.children.filter((child) => isDrawn(child) && child.type !== 'Modal');
  const children = parts.map((child) => build(child, fontScale, contentStyle));
  children.forEach((child, index) => node.insertChild(child.node, index));

  const read = (): Box => ({
    type,
    props,
    style,
    text,
    ...node.getComputedLayout(),
    margin: SIDES.map((side) => node.getComputedMargin(side)),
    padding: SIDES.map((side) => node.getComputedPadding(side) + node.getComputedBorder(side)),
    children: children.map((child) => child.read()),
  });
  return { node, read };
}

export function layOut(element, { width, height, fontScale }): Box {
  const { node, read } = build(element, fontScale, { flex: 0, width, height });
  node.calculateLayout(width, height);
  const box = read();
  node.freeRecursive();
  return box;
}

export const allBoxes = (box: Box): Box[] => [box, ...box.children.flatMap(allBoxes)];
