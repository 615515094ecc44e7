import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {CheckboxRow} from '../../../components/CheckboxRow';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {type Contraindication, CONTRAINDICATIONS} from '../../../utils/content';
import type {ContentFormValues} from '../contentForm';
import {PickerField} from './PickerField';

export function ContraindicationsField() {
  const {t} = useTranslation(['editor', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {control, setValue} = useFormContext<ContentFormValues>();
  const {field} = useController({control, name: 'contraindications'});
  const label = t('fields.contraindications');
  const names = field.value.map(value => t(`common:conditions.${value}`));
  const closeSheet = () => setIsSheetVisible(false);

  function toggleCondition(toggledCondition: Contraindication): void {
    field.onChange(
      CONTRAINDICATIONS.filter(
        condition =>
          field.value.includes(condition) !== (condition === toggledCondition),
      ),
    );
    setValue('contraindicationsConfirmed', false);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={names.join(', ') || t('form.none')}
        isPlaceholder={names.length === 0}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={label}
        onClose={closeSheet}
        footer={
          <Button label={t('common:actions.done')} onPress={closeSheet} />
        }>
        <Text color="textSecondary">{t('form.conditionsMessage')}</Text>
        {CONTRAINDICATIONS.map(condition => (
          <CheckboxRow
            key={condition}
            label={t(`common:conditions.${condition}`)}
            isSelected={field.value.includes(condition)}
            onPress={() => toggleCondition(condition)}
          />
        ))}
      </Sheet>
    </>
  );
}
