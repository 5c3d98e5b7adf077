import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { useTheme } from '@/theme';
import { Text } from './Text';

interface BarChartProps {
  /** Read out before the figures. */
  label: string;
  bars: readonly { label: string; value: number; colour?: string; spokenLabel?: string }[];
  height?: number;
}

/** Counts as bars that share the width available, each with its figure on top. */
export function BarChart({ label, bars, height = 120 }: BarChartProps): ReactElement {
  const { colours, type } = useTheme();
  const [width, setWidth] = useState(0);
  const slot = width / Math.max(1, bars.length);
  const barWidth = Math.min(32, slot * 0.64);
  const figures = bars.map((bar) => `${bar.spokenLabel ?? bar.label} ${bar.value}`).join(', ');
  const data = bars.map((bar) => ({
    value: bar.value,
    label: bar.label,
    frontColor: bar.colour ?? colours.accentBright,
    topLabelComponent: () => (
      <Text variant="tag" colour="quiet" centred allowFontScaling={false} style={{ width: slot }}>
        {bar.value || ''}
      </Text>
    ),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${figures}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ minHeight: height + 32, overflow: 'hidden' }}
    >
      {width > 0 && (
        <GiftedBarChart
          data={data}
          width={width}
          height={height}
          // Leaves room above the tallest bar for its figure.
          maxValue={Math.max(1, ...bars.map((bar) => bar.value)) * 1.2}
          barWidth={barWidth}
          spacing={slot - barWidth}
          initialSpacing={(slot - barWidth) / 2}
          endSpacing={0}
          barBorderTopLeftRadius={5}
          barBorderTopRightRadius={5}
          hideRules
          hideYAxisText
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisColor={colours.line}
          xAxisLabelTextStyle={{ ...type.small, color: colours.quiet }}
          disableScroll
          disablePress
        />
      )}
    </View>
  );
}
