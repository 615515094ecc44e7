import {View} from 'react-native';
import {LinearProgress} from '../../LinearProgress';
import {Text} from '../../Text';
import type {PlotProps} from './ChartPoint';

export function RowPlot({points, maxValue}: PlotProps) {
  return points.map(({label, value}, index) => (
    <View key={index} className="gap-0.5 pb-1.5">
      <View className="flex-row justify-between gap-2">
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Text variant="label" weight="semibold">
          {value ?? '–'}
        </Text>
      </View>
      <LinearProgress
        progress={(value ?? 0) / maxValue}
        height={12}
        color={index === points.length - 1 ? 'primary' : 'chartMuted'}
        trackColor="surfaceMuted"
      />
    </View>
  ));
}
