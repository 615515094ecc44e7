import {View} from 'react-native';
import {accentFills} from '../themes/colors';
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

function getFill(name: string): string {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return accentFills[checksum % accentFills.length];
}

export function Avatar({name, size = 44, hasRing = false}: AvatarProps) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full border-surface ${hasRing ? 'border-2' : ''}`}
      style={{width: size, height: size, backgroundColor: getFill(name)}}>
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
