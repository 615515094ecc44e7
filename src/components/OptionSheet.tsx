import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {RadioGroup, type RadioGroupProps} from './RadioGroup';
import {Sheet} from './Sheet';

interface OptionSheetProps<Value> extends Omit<
  RadioGroupProps<Value>,
  'accessibilityLabel'
> {
  isVisible: boolean;
  title: string;
  onClose(): void;
}

/** A single choice. Choosing closes the sheet. */
export function OptionSheet<Value>({
  isVisible,
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <Button label={t('actions.cancel')} variant="text" onPress={onClose} />
      }>
      <RadioGroup
        accessibilityLabel={title}
        options={options}
        value={value}
        onChange={newValue => {
          onChange(newValue);
          onClose();
        }}
      />
    </Sheet>
  );
}
