import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isTransientError} from '../../../api/errors';
import {MEGABYTE} from '../../../api/media';
import {AdaptiveRow} from '../../../components/AdaptiveRow';
import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/FieldError';
import {LinearProgress} from '../../../components/LinearProgress';
import {Text} from '../../../components/Text';
import type {LocalFile} from '../../../native/LocalFile';
import {useTheme} from '../../../themes/useTheme';
import {getErrorMessage} from '../../../utils/errorMessages';
import type {FileUpload} from '../hooks/useFileUpload';
import {FileCard} from './FileCard';

interface UploadCardProps {
  upload: FileUpload;
  file: LocalFile;
}

/** An upload that is in progress or has failed. */
export function UploadCard({upload, file}: UploadCardProps) {
  const {t} = useTranslation(['editor', 'common']);
  const {isLargeText} = useTheme();
  const {kind, error, progress} = upload;
  const cancelProps = {
    isSmall: true,
    label: t('common:actions.cancel'),
    accessibilityLabel: t('files.cancelUpload', {name: file.name}),
    onPress: upload.cancelUpload,
  };

  if (error) {
    return (
      <FileCard
        hasError
        kind={kind}
        name={file.name}
        detail={t('files.uploadFailed')}>
        <FieldError message={getErrorMessage(error)} />
        <AdaptiveRow>
          <Button variant="outline" {...cancelProps} />
          {isTransientError(error) ? (
            <Button
              isSmall
              label={t('common:actions.retry')}
              onPress={() => upload.startUpload(file)}
            />
          ) : (
            <Button
              isSmall
              label={t('files.chooseAnother')}
              onPress={upload.chooseFile}
            />
          )}
        </AdaptiveRow>
      </FileCard>
    );
  }

  const total = Math.ceil(file.sizeBytes / MEGABYTE);
  return (
    <FileCard
      kind={kind}
      name={file.name}
      detail={t('files.sentSize', {sent: Math.floor(total * progress), total})}
      action={<Button variant="text" {...cancelProps} />}>
      <View className={isLargeText ? 'gap-2' : 'flex-row items-center gap-3'}>
        <LinearProgress
          progress={progress}
          trackColor="surface"
          className={isLargeText ? '' : 'flex-1'}
        />
        <Text variant="label" weight="medium" color="primary">
          {t('files.uploading', {percent: Math.floor(progress * 100)})}
        </Text>
      </View>
    </FileCard>
  );
}
