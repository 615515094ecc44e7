import {View} from 'react-native';
import {useTheme} from '../../../themes/useTheme';
import {Text} from '../../Text';
import {BarPlot} from './BarPlot';
import type {ChartPoint} from './ChartPoint';
import {LinePlot} from './LinePlot';
import {RowPlot} from './RowPlot';

interface ChartProps {
  type: 'bar' | 'line';
  points: ChartPoint[];
  /** The axis reaches at least this value. */
  minAxisValue: number;
}

/** Prints every value. At large text, where the columns would not fit, each point is a row. */
export function Chart({type, points, minAxisValue}: ChartProps) {
  const {isLargeText} = useTheme();
  const maxValue = Math.max(
    minAxisValue,
    ...points.map(point => point.value ?? 0),
  );
  const Plot = type === 'bar' ? BarPlot : LinePlot;
  return (
    <View
      accessible
      role="img"
      aria-label={points.map(point => point.description).join(' ')}
      className="gap-1 pt-1">
      {isLargeText ? (
        <RowPlot points={points} maxValue={maxValue} />
      ) : (
        <>
          <Plot points={points} maxValue={maxValue} />
          <View className="flex-row">
            {points.map(({label}, index) => {
              const isCurrent = index === points.length - 1;
              return (
                <Text
                  key={index}
                  variant="caption"
                  weight={isCurrent ? 'semibold' : 'regular'}
                  color={isCurrent ? 'primary' : 'textSecondary'}
                  className="flex-1 text-center">
                  {label}
                </Text>
              );
            })}
          </View>
        </>
      )}
    </View>
  );
}
