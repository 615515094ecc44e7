import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useMediaAssetQuery} from '../../../hooks/editorQueries';
import type {ContentFormValues} from '../contentForm';
import {useAssetUpload} from '../hooks/useFileUpload';
import {AssetThumbnail} from './AssetThumbnail';
import {FileActions} from './FileActions';
import {FileCard} from './FileCard';
import {FileField} from './FileField';

export function PosterField() {
  const {t} = useTranslation('editor', {keyPrefix: 'files'});
  const {field, fieldState} = useController<ContentFormValues, 'posterKey'>({
    name: 'posterKey',
  });
  const upload = useAssetUpload('poster', field.onChange);
  const {data: poster} = useMediaAssetQuery(field.value);
  return (
    <FileField upload={upload} error={fieldState.error?.message}>
      {poster?.posterUrl && (
        <FileCard
          kind="poster"
          name={t('name.poster')}
          detail={poster.fileName ?? undefined}
          thumbnail={<AssetThumbnail url={poster.posterUrl} />}>
          <FileActions upload={upload} onRemove={() => field.onChange(null)} />
        </FileCard>
      )}
    </FileField>
  );
}
