import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {Icon} from './Icon';

interface SelectionMarkProps {
  shape: 'checkbox' | 'radio';
  isSelected: boolean;
}

export function SelectionMark({shape, isSelected}: SelectionMarkProps) {
  return (
    <View
      className={`h-[26px] w-[26px] items-center justify-center border-2 ${shape === 'radio' ? 'rounded-full' : 'rounded-checkbox'} ${isSelected ? 'border-primary bg-primary' : 'border-border-strong bg-surface'}`}>
      {isSelected && (
        <Icon icon={Check} color="onPrimary" size={17} strokeWidth={3} />
      )}
    </View>
  );
}
