import dayjs, {type Dayjs} from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {ContentFormValues} from '../contentForm';
import {formatPublishDate} from '../contentList';
import {MonthCalendar} from './MonthCalendar';
import {PickerField} from './PickerField';

export function PublishDateField() {
  const {t} = useTranslation(['editor', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {field} = useController<ContentFormValues, 'publishedAt'>({
    name: 'publishedAt',
  });
  const label = t('fields.publishedAt');
  const closeSheet = () => setIsSheetVisible(false);

  function selectDay(day: Dayjs | null): void {
    field.onChange(day?.toISOString() ?? null);
    closeSheet();
  }

  return (
    <>
      <PickerField
        label={label}
        icon={Calendar}
        valueText={
          field.value ? formatPublishDate(field.value) : t('form.rightAway')
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={label}
        onClose={closeSheet}
        footer={
          <Button
            variant="text"
            label={t('common:actions.cancel')}
            onPress={closeSheet}
          />
        }>
        <MonthCalendar
          selectedDay={field.value ? dayjs(field.value) : null}
          onSelect={selectDay}
        />
        <Text variant="label" color="textSecondary" className="text-center">
          {t('calendar.message')}
        </Text>
        <Button
          variant="soft"
          label={t('calendar.clear')}
          onPress={() => selectDay(null)}
        />
      </Sheet>
    </>
  );
}
