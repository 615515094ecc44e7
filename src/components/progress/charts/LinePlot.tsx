import {useState} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line, Polygon, Polyline} from 'react-native-svg';
import {useTheme} from '../../../themes/useTheme';
import {Text} from '../../Text';
import type {PlotProps} from './ChartPoint';

const HEIGHT = 116;
const LABEL_HEIGHT = 30;
const BASELINE_Y = HEIGHT - 8;

export function LinePlot({points, maxValue}: PlotProps) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const columnWidth = width / points.length;
  const getY = (value: number) =>
    BASELINE_Y - (value / maxValue) * (BASELINE_Y - LABEL_HEIGHT);
  const markers = points.flatMap(({value}, index) =>
    value === null ? [] : {x: (index + 0.5) * columnWidth, y: getY(value)},
  );
  const line = markers.map(({x, y}) => `${x},${y}`).join(' ');
  const lastMarker = markers[markers.length - 1];
  return (
    <View
      className="flex-row"
      style={{height: HEIGHT}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT} style={{position: 'absolute'}}>
        {lastMarker && (
          <Polygon
            points={`${markers[0].x},${BASELINE_Y} ${line} ${lastMarker.x},${BASELINE_Y}`}
            fill={colors.primarySoft}
          />
        )}
        <Line
          x1={0}
          x2={width}
          y1={BASELINE_Y}
          y2={BASELINE_Y}
          stroke={colors.border}
          strokeWidth={2}
        />
        <Polyline
          points={line}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {markers.map((marker, index) => (
          <Circle
            key={index}
            cx={marker.x}
            cy={marker.y}
            r={5}
            fill={marker === lastMarker ? colors.primary : colors.surface}
            stroke={colors.primary}
            strokeWidth={3}
          />
        ))}
      </Svg>
      {points.map(({value}, index) => (
        <Text
          key={index}
          variant="label"
          weight="semibold"
          className="flex-1 text-center"
          style={{marginTop: getY(value ?? 0) - LABEL_HEIGHT}}>
          {value}
        </Text>
      ))}
    </View>
  );
}
