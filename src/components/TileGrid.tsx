import {Children, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useTheme} from '../themes/useTheme';

interface TileGridProps {
  columnCount: number;
  gap: number;
}

/** Equal columns, which become one column at large text. */
export function TileGrid({
  columnCount,
  gap,
  children,
}: PropsWithChildren<TileGridProps>) {
  const {isLargeText} = useTheme();
  // Rounded down, because thirds can add up to more than the row and wrap.
  const width = isLargeText
    ? '100%'
    : (`${Math.floor(1000 / columnCount) / 10}%` as const);
  return (
    <View className="flex-row flex-wrap" style={{margin: -gap / 2}}>
      {Children.map(children, child => (
        <View style={{width, padding: gap / 2}}>{child}</View>
      ))}
    </View>
  );
}
