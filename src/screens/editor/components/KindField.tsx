import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ContentKind} from '../../../api/editor';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {showToast} from '../../../utils/toast';
import type {ContentFormValues} from '../contentForm';
import {CONTENT_KINDS} from '../contentList';

/** `isLocked` keeps a stray tap from discarding a long upload. */
export function KindField({isLocked}: {isLocked: boolean}) {
  const {t} = useTranslation(['editor', 'common']);
  const {field} = useController<ContentFormValues, 'kind'>({name: 'kind'});

  function selectKind(kind: ContentKind): void {
    if (!isLocked) {
      field.onChange(kind);
    } else if (kind !== field.value) {
      showToast(t('form.kindLocked'), 'error');
    }
  }

  return (
    <SegmentedControl
      accessibilityLabel={t('fields.kind')}
      options={CONTENT_KINDS.map(value => ({
        value,
        label: t(`common:kinds.${value}`),
      }))}
      value={field.value}
      onChange={selectKind}
    />
  );
}
