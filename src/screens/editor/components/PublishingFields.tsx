import {useController, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Divider} from '../../../components/Divider';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {SwitchRow} from '../../../components/SwitchRow';
import type {ContentFormValues} from '../contentForm';
import {PublishDateField} from './PublishDateField';

export function PublishingFields() {
  const {t} = useTranslation('editor');
  const {control} = useFormContext<ContentFormValues>();
  const {field: newField} = useController({control, name: 'isNew'});
  const {field: premiumField} = useController({control, name: 'premium'});
  const [kind, disciplineId] = useWatch({
    control,
    name: ['kind', 'disciplineId'],
  });
  return (
    <>
      <PublishDateField />
      <SwitchRow
        label={t('fields.isNew')}
        value={newField.value}
        onValueChange={newField.onChange}
      />
      <Divider />
      {kind === 'video' && disciplineId === 'beginner' ? (
        <NoticeBanner message={t('form.alwaysFree')} />
      ) : (
        <SwitchRow
          label={t('fields.premium')}
          value={premiumField.value}
          onValueChange={premiumField.onChange}
        />
      )}
    </>
  );
}
