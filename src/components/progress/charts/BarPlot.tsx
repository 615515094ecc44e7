import {View} from 'react-native';
import {Text} from '../../Text';
import type {PlotProps} from './ChartPoint';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;

export function BarPlot({points, maxValue}: PlotProps) {
  return (
    <View className="flex-row items-end">
      {points.map(({value}, index) => (
        <View key={index} className="flex-1 items-center gap-0.5">
          <Text variant="label" weight="semibold">
            {value}
          </Text>
          <View
            className={`w-[34px] rounded-checkbox ${index === points.length - 1 ? 'bg-primary' : 'bg-chart-muted'}`}
            style={{
              height: Math.max(
                ((value ?? 0) / maxValue) * MAX_BAR_HEIGHT,
                MIN_BAR_HEIGHT,
              ),
            }}
          />
        </View>
      ))}
    </View>
  );
}
