import {useMemo} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseCaptions} from '../../../utils/captions';
import type {ContentFormValues} from '../contentForm';
import {useCaptionsUpload} from '../hooks/useFileUpload';
import {FileActions} from './FileActions';
import {FileCard} from './FileCard';
import {FileField} from './FileField';

export function CaptionsField() {
  const {t} = useTranslation('editor', {keyPrefix: 'files'});
  const {field, fieldState} = useController<ContentFormValues, 'captions'>({
    name: 'captions',
  });
  const upload = useCaptionsUpload(field.onChange);
  const cues = useMemo(() => parseCaptions(field.value ?? ''), [field.value]);
  return (
    <FileField upload={upload} error={fieldState.error?.message}>
      {field.value && (
        <FileCard
          kind="captions"
          name={t('name.captions')}
          detail={t('cueCount', {count: cues.length})}>
          <FileActions upload={upload} onRemove={() => field.onChange(null)} />
        </FileCard>
      )}
    </FileField>
  );
}
