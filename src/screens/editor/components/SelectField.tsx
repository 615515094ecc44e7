import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {OptionSheet} from '../../../components/OptionSheet';
import type {Option} from '../../../components/RadioGroup';
import type {ContentFormValues} from '../contentForm';
import {PickerField} from './PickerField';

type FieldName = 'disciplineId' | 'spaceId' | 'level' | 'posture';

interface SelectFieldProps {
  name: FieldName;
  options: Option<ContentFormValues[FieldName]>[];
}

export function SelectField({name, options}: SelectFieldProps) {
  const {t} = useTranslation('editor');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {field, fieldState} = useController<ContentFormValues, FieldName>({
    name,
  });
  const selectedOption = options.find(({value}) => value === field.value);
  const label = t(`fields.${name}`);
  return (
    <>
      <PickerField
        label={label}
        valueText={selectedOption?.label ?? t('form.choose')}
        isPlaceholder={field.value === null}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
