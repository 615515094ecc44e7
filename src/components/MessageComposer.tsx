import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {useTheme} from '../themes/useTheme';
import {countCharacters, isWithinLimit, type LengthLimit} from '../utils/text';
import {Button} from './Button';
import {FieldError} from './FieldError';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

const MAX_INPUT_HEIGHT = 150;

interface MessageComposerProps {
  /** The field's name and placeholder. */
  label: string;
  value: string;
  limit: LengthLimit;
  onChangeText(value: string): void;
  /** Receives trimmed text within `limit`. The composer then clears itself. */
  onSend(text: string): void;
}

/** A growing text field with Send. As the last child of a `Screen`, it stays above the keyboard. */
export function MessageComposer({
  label,
  value,
  limit,
  onChangeText,
  onSend,
}: MessageComposerProps) {
  const {t} = useTranslation('chat');
  const {isLargeText, isLargestText} = useTheme();
  const bottomInset = useBottomInset();
  const isTooLong = countCharacters(value) > limit.maxLength;

  function sendText(): void {
    if (isWithinLimit(value, limit)) {
      onSend(value.trim());
      onChangeText('');
    }
  }

  return (
    <View
      className="gap-1.5 px-4 pt-2"
      style={{paddingBottom: Math.max(bottomInset, 10)}}>
      <FieldError
        message={isTooLong ? t('composer.tooLong', {...limit}) : null}
      />
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <TextField
            isPill
            multiline
            label={label}
            placeholder={isLargestText ? t('composer.shortPlaceholder') : label}
            value={value}
            onChangeText={onChangeText}
            style={{maxHeight: MAX_INPUT_HEIGHT}}
          />
        </View>
        {isLargeText ? (
          <View className="pb-1">
            <IconButton
              icon={Send}
              variant="filled"
              accessibilityLabel={t('composer.send')}
              isDisabled={isTooLong}
              onPress={sendText}
            />
          </View>
        ) : (
          <Button
            label={t('composer.send')}
            icon={Send}
            isDisabled={isTooLong}
            onPress={sendText}
          />
        )}
      </View>
    </View>
  );
}
