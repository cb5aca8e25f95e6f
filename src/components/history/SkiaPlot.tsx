import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar, CartesianChart, Line, Scatter } from 'victory-native';
import { usePalette } from '@/hooks/usePalette';

export interface PlotProps {
  shape: 'bars' | 'line';
  /** One for each equal column, in percent of the plot's height. */
  heights: (number | null)[];
}

/** The canvas overhangs the plot by this percentage, so that a dot on its edge is whole. */
const OVERHANG = 10;
const WIDEST_BAR = 28;

/** Only the marks. The axes are ordinary text, which needs no Skia. */
export default function SkiaPlot({ shape, heights }: PlotProps): ReactElement {
  const { hairline, strong, quiet } = usePalette();
  return (
    <View className="absolute inset-x-0" style={{ top: `${-OVERHANG}%`, bottom: `${-OVERHANG}%` }}>
      <CartesianChart
        data={heights.map((height, index) => ({ column: index + 0.5, height }))}
        xKey="column"
        yKeys={['height']}
        domain={{ x: [0, heights.length], y: [-OVERHANG, 100 + OVERHANG] }}
        yAxis={[{ lineWidth: 0 }]}
      >
        {({ points, chartBounds }) => {
          const marks = points.height.filter(({ yValue }) => yValue !== null);
          const columnWidth = (chartBounds.right - chartBounds.left) / heights.length;
          const barWidth = Math.min(WIDEST_BAR, 0.72 * columnWidth);
          const radius = Math.min(4, barWidth / 3);
          const bar = { chartBounds, barWidth, roundedCorners: { topLeft: radius, topRight: radius } };
          return shape === 'bars' ? (
            <>
              <Bar {...bar} points={marks.slice(0, -1)} color={hairline} />
              {/* The hairline's beige alone is too faint for thin bars. */}
              <Bar {...bar} points={marks.slice(0, -1)} color={quiet} opacity={0.2} />
              <Bar {...bar} points={marks.slice(-1)} color={strong} />
            </>
          ) : (
            <>
              <Line points={marks} color={quiet} strokeWidth={1.5} strokeJoin="round" />
              <Scatter points={marks} color={quiet} radius={radius * 0.75} />
              <Scatter points={marks.slice(-1)} color={strong} radius={Math.min(4, columnWidth / 2)} />
            </>
          );
        }}
      </CartesianChart>
    </View>
  );
}
