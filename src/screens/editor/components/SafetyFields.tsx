import {Controller, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CheckboxRow} from '../../../components/CheckboxRow';
import {FieldError} from '../../../components/FieldError';
import {Text} from '../../../components/Text';
import {formatConditions} from '../../../utils/contentDetails';
import type {ContentFormValues} from '../contentForm';
import {FormHeading} from './FormHeading';

export function SafetyFields() {
  const {t} = useTranslation('editor', {keyPrefix: 'form'});
  const {control} = useFormContext<ContentFormValues>();
  const conditions = formatConditions(
    useWatch({control, name: 'contraindications'}),
  );
  const confirmations = [
    {
      name: 'contraindicationsConfirmed',
      label: conditions
        ? t('confirmConditions', {conditions})
        : t('confirmNoConditions'),
    },
    {name: 'noFloorWorkConfirmed', label: t('confirmNoFloorWork')},
  ] as const;
  return (
    <>
      <FormHeading title={t('safetyHeading')} />
      <Text color="textSecondary">{t('safetyMessage')}</Text>
      {confirmations.map(({name, label}) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({field, fieldState}) => (
            <>
              <CheckboxRow
                label={label}
                isSelected={field.value}
                onPress={() => field.onChange(!field.value)}
              />
              <FieldError message={fieldState.error?.message} />
            </>
          )}
        />
      ))}
    </>
  );
}
