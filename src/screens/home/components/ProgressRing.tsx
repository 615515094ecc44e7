import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';

const STROKE_WIDTH = 8;

interface ProgressRingProps {
  doneCount: number;
  totalCount: number;
}

export function ProgressRing({doneCount, totalCount}: ProgressRingProps) {
  const {colors, isLargeText} = useTheme();
  const size = isLargeText ? 76 : 62;
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{width: size, height: size}}>
      <View className="absolute -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          {doneCount > 0 && (
            <Circle
              {...circleProps}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[
                (circumference * doneCount) / totalCount,
                circumference,
              ]}
            />
          )}
        </Svg>
      </View>
      <Text variant="button" maxScale={1.2}>
        {`${doneCount}/${totalCount}`}
      </Text>
    </View>
  );
}
