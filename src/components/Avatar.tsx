import {View} from 'react-native';
import {getAccentFill} from '../themes/colors';
import {Text} from './Text';

const textVariants = {
  36: 'caption',
  44: 'label',
  48: 'button',
  64: 'subheading',
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof textVariants;
  hasRing?: boolean;
}

function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({name, size = 44, hasRing = false}: AvatarProps) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full border-surface ${hasRing ? 'border-2' : ''}`}
      style={{width: size, height: size, backgroundColor: getAccentFill(name)}}>
      <Text
        variant={textVariants[size]}
        weight="semibold"
        color="onHighlight"
        maxScale={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
