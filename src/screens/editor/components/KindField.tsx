import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ContentKind} from '../../../api/editor';
import {OptionSheet} from '../../../components/OptionSheet';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useTheme} from '../../../themes/useTheme';
import {showToast} from '../../../utils/toast';
import type {ContentFormValues} from '../contentForm';
import {CONTENT_KINDS} from '../contentList';
import {PickerField} from './PickerField';

/** `isLocked` keeps a stray tap from discarding a long upload. */
export function KindField({isLocked}: {isLocked: boolean}) {
  const {t} = useTranslation(['editor', 'common']);
  const {isLargeText} = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {field} = useController<ContentFormValues, 'kind'>({name: 'kind'});
  const options = CONTENT_KINDS.map(value => ({
    value,
    label: t(`common:kinds.${value}`),
  }));

  function selectKind(kind: ContentKind): void {
    if (!isLocked) {
      field.onChange(kind);
    } else if (kind !== field.value) {
      showToast(t('form.kindLocked'), 'error');
    }
  }

  // Four stacked choices would push the file and its progress off the screen.
  if (isLargeText) {
    return (
      <>
        <PickerField
          label={t('fields.kind')}
          valueText={t(`common:kinds.${field.value}`)}
          onPress={() => setIsSheetVisible(true)}
        />
        <OptionSheet
          isVisible={isSheetVisible}
          title={t('fields.kind')}
          options={options}
          value={field.value}
          onChange={selectKind}
          onClose={() => setIsSheetVisible(false)}
        />
      </>
    );
  }
  return (
    <SegmentedControl
      accessibilityLabel={t('fields.kind')}
      options={options}
      value={field.value}
      onChange={selectKind}
    />
  );
}
