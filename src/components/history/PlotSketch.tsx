import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PlotProps } from './SkiaPlot';

/** The marks as plain views, so that a chart can be read while a browser is still loading Skia. */
export function PlotSketch({ shape, heights }: PlotProps): ReactElement {
  const latest = heights.findLastIndex((height) => height !== null);
  const [mark, earlier] =
    shape === 'bars'
      ? ['w-[72%] max-w-[28px] rounded-t-mark', 'bg-hairline']
      : ['-mb-0.5 h-1 w-1 rounded-full', 'bg-quiet'];
  return (
    <View testID="plot-sketch" className="absolute inset-0 flex-row">
      {heights.map((height, index) => (
        <View key={index} className="flex-1 items-center">
          {height !== null && (
            <View
              className={`absolute ${mark} ${index === latest ? 'bg-strong' : earlier}`}
              style={shape === 'bars' ? { bottom: 0, height: `${height}%` } : { bottom: `${height}%` }}
            />
          )}
        </View>
      ))}
    </View>
  );
}
