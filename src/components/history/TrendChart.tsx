import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Measure, Trend } from '@/training/trends';
import { kcalText, repsOf } from '@/training/wording';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { ChartFrame } from './ChartFrame';

const measures = {
  reps: { title: 'Reps', shape: 'bars', inFull: repsOf, inShort: String },
  kcal: {
    title: 'Estimated calories',
    shape: 'line',
    inFull: kcalText,
    inShort: (kcal: number) => kcal.toFixed(1),
  },
} as const;

/** Skia can fail to download, and a browser can lack WebGL. */
class IfDrawable extends Component<{ otherwise: ReactNode; children: ReactNode }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? this.props.otherwise : this.props.children;
  }
}

export function TrendChart({ trend, measure }: { trend: Trend; measure: Measure }): ReactElement {
  const { title, shape, inFull, inShort } = measures[measure];
  const caption = trend.grain === 'workout' ? 'Each workout' : `Average workout, by ${trend.grain}`;
  const figures = trend.points.flatMap(({ name, [measure]: value }) =>
    value === null ? [] : `${name}: ${inFull(value)}`,
  );
  const columns = trend.points.map(({ axisLabel, [measure]: value }) => ({
    label: axisLabel,
    value,
    valueText: inShort(value ?? 0),
  }));
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <TickLabel>{title}</TickLabel>
        <Text variant="tiny" tone="quiet" className="shrink">
          {caption}
        </Text>
      </View>
      <IfDrawable
        otherwise={
          <>
            <Notice message="The chart could not be drawn, so here are its figures." />
            <Text variant="small" tone="second">
              {figures.join('\n')}
            </Text>
          </>
        }
      >
        <View accessible role="img" aria-label={`${title} chart. ${caption}. ${figures.join('; ')}`}>
          <ChartFrame shape={shape} columns={columns} />
        </View>
      </IfDrawable>
    </Card>
  );
}
