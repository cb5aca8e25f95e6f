import { createContext, lazy, Suspense, use, type ReactElement } from 'react';
import { View, type TextProps } from 'react-native';
import { axisTop } from '@/training/trends';
import { Text } from '../ui/Text';
import { loadPlot } from './loadPlot';
import { PlotSketch } from './PlotSketch';
import type { PlotProps } from './SkiaPlot';

const Plot = lazy(loadPlot);

/** Starting Skia holds up the main thread, so a screen can put it off until the rest is drawn. */
export const MayLoadPlots = createContext(true);

/** Up to this many columns, each has room for its own label and value. */
const MOST_LABELLED = 7;

export interface Column {
  label: string;
  value: number | null;
  valueText: string;
}

/** Columns cannot widen for large text, so these barely grow. The caption and the list do. */
function AxisText(props: TextProps): ReactElement {
  return <Text variant="tab" tone="quiet" maxFontSizeMultiplier={1.15} {...props} />;
}

function ColumnLabels({ labels }: { labels: string[] }): ReactElement {
  const labelsEach = labels.length <= MOST_LABELLED;
  const shown = labelsEach ? labels : [labels[0], labels[labels.length >> 1], labels.at(-1)];
  return (
    <View className="flex-row justify-between pt-1.5">
      {shown.map((label, index) => (
        <AxisText key={index} className={labelsEach ? 'flex-1 text-center' : ''}>
          {labelsEach ? label?.replace(' ', '\n') : label}
        </AxisText>
      ))}
    </View>
  );
}

/** Axes, figures and a sketch of the marks show at once. Skia redraws the marks when it has loaded. */
export function ChartFrame({
  shape,
  columns,
}: {
  shape: PlotProps['shape'];
  columns: Column[];
}): ReactElement {
  const mayLoad = use(MayLoadPlots);
  const top = axisTop(Math.max(...columns.map(({ value }) => value ?? 0)));
  const heights = columns.map(({ value }) => (value === null ? null : (value / top) * 100));
  const sketch = <PlotSketch shape={shape} heights={heights} />;
  return (
    <View aria-hidden className="flex-row gap-2 pt-5">
      <View className="-mt-2 h-28 min-w-6 items-end justify-between">
        {[top, top / 2, 0].map((tick) => (
          <AxisText key={tick}>{tick}</AxisText>
        ))}
      </View>
      <View className="flex-1">
        <View className="pointer-events-none h-24 justify-between">
          <View className="h-px bg-well" />
          <View className="h-px bg-well" />
          <View className="h-px bg-hairline" />
          <Suspense fallback={sketch}>{mayLoad ? <Plot shape={shape} heights={heights} /> : sketch}</Suspense>
          {columns.length <= MOST_LABELLED && (
            <View className="absolute inset-0 flex-row">
              {columns.map(({ value, valueText }, index) => (
                <View key={index} className="flex-1 items-center">
                  {value !== null && (
                    <View
                      className="absolute mb-1.5 w-12 items-center"
                      style={{ bottom: `${heights[index] ?? 0}%` }}
                    >
                      <Text variant="tab" maxFontSizeMultiplier={1.15}>
                        {valueText}
                      </Text>
                    </View>
                  )}
                </View>
              ))}
            </View>
          )}
        </View>
        <ColumnLabels labels={columns.map(({ label }) => label)} />
      </View>
    </View>
  );
}
