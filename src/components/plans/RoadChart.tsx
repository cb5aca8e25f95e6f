import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import type { Road } from '@/training/coach/road';
import { Text } from '../ui/Text';

const HEIGHT = 150;
const INSET = { left: 10, right: 26, top: 18, bottom: 20 };
/** Labels closer than this would collide. */
const LABEL_GAP = 26;
const ROUND_LABEL_GAP = 64;
/** Room under the lowest mark, in reps. The scale starts at the multiple of five below, so that a gain of a rep or two shows. */
const MARGIN_REPS = 0.5;
const SCALE_STEP = 5;
const labelFont = { fontFamily: 'JetBrainsMono', fontSize: 11 };

interface Props {
  road: Road;
  goal: number;
}

/** The marks that have room for a label: the first, and then favouring the latest. */
function spaced<Mark extends { place: number }>(marks: Mark[], gap: number): Mark[] {
  const roomy = marks.reduceRight<Mark[]>(
    (kept, mark) => ((kept[0]?.place ?? Infinity) - mark.place >= gap ? [mark, ...kept] : kept),
    [],
  );
  const [first] = marks;
  if (!first) return [];
  const later = roomy.filter(({ place }) => place - first.place >= gap);
  return later.length > 0 ? [first, ...later] : roomy;
}

function Drawing({ road: { line, tests, rounds }, goal, width }: Props & { width: number }): ReactElement {
  const colors = usePalette();
  const span = width - INSET.left - INSET.right;
  const floor = HEIGHT - INSET.bottom;
  const heights = [
    goal,
    ...line.flatMap(({ low, max, high }) => [low, max, high]),
    ...tests.map(({ reps }) => reps),
  ];
  const bottom = Math.max(0, Math.floor((Math.min(...heights) - MARGIN_REPS) / SCALE_STEP) * SCALE_STEP);
  const top = Math.max(...heights);
  const x = (place: number): number => INSET.left + place * span;
  const y = (reps: number): number => floor - ((reps - bottom) / (top - bottom)) * (floor - INSET.top);
  const along = (figure: 'max' | 'low' | 'high'): string[] =>
    line.map((point) => `${x(point.place)},${y(point[figure])}`);
  /** Above its dot, unless the goal's line would run through it there. */
  const labelSpot = ({ place, reps }: Road['tests'][number]): { x: number; y: number } => {
    const belowGoal = y(reps) - y(goal);
    const [right, down] = belowGoal > 6 && belowGoal < 20 ? [10, 17] : [0, -9];
    return { x: x(place) + right, y: y(reps) + down };
  };
  const labelled = spaced(tests, LABEL_GAP / span);
  return (
    <Svg width={width} height={HEIGHT}>
      <Line x1={0} x2={x(1)} y1={floor} y2={floor} stroke={colors.hairline} />
      <SvgText {...labelFont} x={width} y={floor + 4} textAnchor="end" fill={colors.quiet}>
        {bottom}
      </SvgText>
      <Line x1={0} x2={x(1)} y1={y(goal)} y2={y(goal)} stroke={colors.passed} strokeDasharray="4 4" />
      <SvgText {...labelFont} x={width} y={y(goal) + 4} textAnchor="end" fill={colors.passed}>
        {goal}
      </SvgText>
      {spaced(rounds, ROUND_LABEL_GAP / span).map(({ place, number }) => (
        <G key={number}>
          <Line x1={x(place)} x2={x(place)} y1={floor} y2={HEIGHT - 2} stroke={colors.hairline} />
          <SvgText {...labelFont} x={x(place) + 4} y={HEIGHT - 4} fill={colors.quiet}>
            {`Round ${number}`}
          </SvgText>
        </G>
      ))}
      <Polygon
        points={[...along('high'), ...along('low').reverse()].join(' ')}
        fill={colors.quiet}
        opacity={0.16}
      />
      <Polyline
        points={along('max').join(' ')}
        fill="none"
        stroke={colors.strong}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {tests.map((test, index) => (
        <G key={index}>
          <Circle
            cx={x(test.place)}
            cy={y(test.reps)}
            r={4.5}
            fill={colors.strong}
            stroke={colors.card}
            strokeWidth={1.5}
          />
          {labelled.includes(test) && (
            <SvgText {...labelFont} {...labelSpot(test)} textAnchor="middle" fill={colors.strong}>
              {test.reps}
            </SvgText>
          )}
        </G>
      ))}
    </Svg>
  );
}

function Key({ mark, label }: { mark: string; label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={mark} />
      <Text variant="tiny" tone="quiet">
        {label}
      </Text>
    </View>
  );
}

function description({ road: { line, tests }, goal }: Props): string {
  const [from, to] = [line[0], line.at(-1)].map((point) => Math.round(point?.max ?? 0));
  const results = tests.length > 0 ? tests.map(({ reps }) => reps).join(', ') : 'none';
  return `Estimate: from ${from} to ${to}. Tests: ${results}. Goal: ${goal}.`;
}

export function RoadChart(props: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View accessible role="img" aria-label={description(props)} className="gap-2">
      <View style={{ height: HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <Drawing {...props} width={width} />}
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        <Key mark="h-2 w-2 rounded-full bg-strong" label="Test" />
        <Key mark="h-0.5 w-4 rounded-full bg-strong" label="Estimate" />
        <Key mark="h-2.5 w-4 bg-quiet opacity-20" label="Likely range" />
      </View>
    </View>
  );
}
