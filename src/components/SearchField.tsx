import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      isPill
      icon={Search}
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      accessory={
        value !== '' && (
          <IconButton
            icon={X}
            variant="soft"
            accessibilityLabel={t('actions.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
