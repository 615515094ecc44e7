import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {MediaAsset} from '../../../api/media';
import {FieldError} from '../../../components/FieldError';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import {formatContentLength} from '../../../utils/contentDetails';
import {getErrorCodeMessage} from '../../../utils/errorMessages';
import {joinDetails} from '../../../utils/format';
import type {ContentFormValues} from '../contentForm';
import {useAssetUpload} from '../hooks/useFileUpload';
import {AssetThumbnail} from './AssetThumbnail';
import {FileActions} from './FileActions';
import {FileCard} from './FileCard';
import {FileField} from './FileField';

interface MediaFieldProps {
  kind: 'video' | 'audio' | 'pdf';
  asset: MediaAsset | undefined;
  /** The key of the stored item's ready file. */
  currentKey: string | null;
}

export function MediaField({kind, asset, currentKey}: MediaFieldProps) {
  const {t} = useTranslation('editor', {keyPrefix: 'files'});
  const {colors, isLargeText} = useTheme();
  const {control, setValue} = useFormContext<ContentFormValues>();
  const {field, fieldState} = useController({control, name: 'mediaKey'});

  function changeFile(key: string | null): void {
    // Confirmations describe one file. Those given before the first file was chosen stand.
    if (field.value !== null) {
      setValue('contraindicationsConfirmed', false);
      setValue('noFloorWorkConfirmed', false);
    }
    field.onChange(key);
  }

  const upload = useAssetUpload(kind, changeFile);
  const isProcessing = asset?.status === 'processing';
  return (
    <FileField upload={upload} error={fieldState.error?.message}>
      {asset && (
        <FileCard
          kind={kind}
          name={asset.fileName ?? t(`name.${kind}`)}
          detail={joinDetails(
            t(`status.${asset.status}`),
            formatContentLength(asset),
          )}
          hasError={asset.status === 'failed'}
          thumbnail={
            asset.posterUrl && <AssetThumbnail url={asset.posterUrl} />
          }
          action={
            isProcessing &&
            !isLargeText && (
              <ActivityIndicator aria-hidden color={colors.primary} />
            )
          }>
          {asset.errorCode && (
            <FieldError message={getErrorCodeMessage(asset.errorCode)} />
          )}
          {isProcessing && (
            <Text variant="label">{t('processingMessage')}</Text>
          )}
          {currentKey && asset.status !== 'ready' && (
            <Text variant="label">{t('currentFileStays')}</Text>
          )}
          <FileActions
            upload={upload}
            removeLabel={currentKey ? t('keepCurrent') : undefined}
            onRemove={
              asset.key === currentKey
                ? undefined
                : () => changeFile(currentKey)
            }
          />
        </FileCard>
      )}
    </FileField>
  );
}
