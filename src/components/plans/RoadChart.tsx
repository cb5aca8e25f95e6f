import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { GOAL_REPS } from '@/data/levels';
import { usePalette } from '@/hooks/usePalette';
import type { Road } from '@/training/coach/road';
import { Text } from '../ui/Text';

const HEIGHT = 140;
const INSET = { left: 10, right: 24, top: 18, bottom: 20 };
/** Labels closer than this would collide. */
const LABEL_GAP = 26;
const labelFont = { fontFamily: 'JetBrainsMono', fontSize: 11 };

/** The marks that have room for a label, favouring the latest. */
function spaced<Mark extends { place: number }>(marks: Mark[], gap: number): Mark[] {
  return marks.reduceRight<Mark[]>(
    (kept, mark) => ((kept[0]?.place ?? Infinity) - mark.place >= gap ? [mark, ...kept] : kept),
    [],
  );
}

function Drawing({
  road: { steps, bestSets, tests, rounds },
  width,
}: {
  road: Road;
  width: number;
}): ReactElement {
  const colors = usePalette();
  const span = width - INSET.left - INSET.right;
  const floor = HEIGHT - INSET.bottom;
  const top = Math.max(GOAL_REPS, ...bestSets, ...tests.map(({ reps }) => reps));
  const x = (place: number): number => INSET.left + place * span;
  const y = (reps: number): number => floor - (reps / top) * (floor - INSET.top);
  const step = span / steps;
  return (
    <Svg width={width} height={HEIGHT}>
      {Array.from({ length: steps }, (_, index) => {
        // Workouts still to come are stubs.
        const height = Math.max(2, floor - y(bestSets[index] ?? 0));
        const opacity = index < bestSets.length ? 0.4 : 0.2;
        return (
          <Rect
            key={index}
            x={x(index / steps) + 1}
            y={floor - height}
            width={step - 2}
            height={height}
            rx={2}
            fill={colors.quiet}
            opacity={opacity}
          />
        );
      })}
      <Line
        x1={0}
        x2={x(1)}
        y1={y(GOAL_REPS)}
        y2={y(GOAL_REPS)}
        stroke={colors.passed}
        strokeDasharray="4 4"
      />
      <SvgText {...labelFont} x={width} y={y(GOAL_REPS) + 4} textAnchor="end" fill={colors.passed}>
        {GOAL_REPS}
      </SvgText>
      {spaced(rounds, (LABEL_GAP * 1.4) / span).map(({ place, number }) => (
        <G key={number}>
          <Line x1={x(place)} x2={x(place)} y1={floor + 5} y2={HEIGHT - 2} stroke={colors.quiet} />
          <SvgText {...labelFont} x={x(place) + 4} y={HEIGHT - 4} fill={colors.quiet}>
            {rounds.length > 3 ? `R${number}` : `Round ${number}`}
          </SvgText>
        </G>
      ))}
      <Polyline
        points={tests.map(({ place, reps }) => `${x(place)},${y(reps)}`).join(' ')}
        fill="none"
        stroke={colors.strong}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {spaced(tests, LABEL_GAP / span).map(({ place, reps, estimated }) => (
        <G key={place}>
          <Circle
            cx={x(place)}
            cy={y(reps)}
            r={4}
            fill={estimated ? colors.card : colors.strong}
            stroke={colors.strong}
            strokeWidth={1.5}
          />
          <SvgText {...labelFont} x={x(place)} y={y(reps) - 9} textAnchor="middle" fill={colors.strong}>
            {reps}
          </SvgText>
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

export function RoadChart({ road }: { road: Road }): ReactElement {
  const [width, setWidth] = useState(0);
  const maxes = road.tests.map(({ reps }) => reps).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Tested maxes: ${maxes}. Best set: ${Math.max(0, ...road.bestSets)}. Goal: ${GOAL_REPS}.`}
      className="gap-2"
    >
      <View style={{ height: HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <Drawing road={road} width={width} />}
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        <Key mark="h-2 w-2 rounded-full bg-strong" label="Tested max" />
        <Key mark="h-3 w-2 bg-quiet opacity-40" label="Best set in a workout" />
      </View>
    </View>
  );
}
