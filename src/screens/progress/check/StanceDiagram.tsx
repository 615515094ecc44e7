import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import type {Stance} from '../../../components/progress/stances';
import {useTheme} from '../../../themes/useTheme';

/** The sole of a right shoe, 36 wide and 88 long, with its toe at the top. */
const SOLE_PATH =
  'M13 0C26 0 36 16 36 32C36 46 31 54 31 70C31 82 26 88 18 88C10 88 5 82 5 72C5 62 9 56 7 48C5 42 0 36 0 24C0 10 5 0 13 0Z';

/** The top inner corner of each sole. */
const FOOT_POSITIONS: Record<Stance, {left: string; right: string}> = {
  feetTogether: {left: '99 56', right: '101 56'},
  semiTandem: {left: '103 34', right: '100 78'},
  tandem: {left: '117 11', right: '85 100'},
};

export function StanceDiagram({stance}: {stance: Stance}) {
  const {colors} = useTheme();
  const {left, right} = FOOT_POSITIONS[stance];
  return (
    <View aria-hidden className="items-center rounded-field bg-primary-soft">
      <Svg width={220} height={220} viewBox="0 0 200 200">
        <G transform={`translate(${left}) scale(-1 1)`}>
          <Path d={SOLE_PATH} fill={colors.primary} />
        </G>
        <G transform={`translate(${right})`}>
          <Path d={SOLE_PATH} fill={colors.chartMuted} />
        </G>
      </Svg>
    </View>
  );
}
