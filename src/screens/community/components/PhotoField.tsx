import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import {Button} from '../../../components/Button';
import {PhotoFrame} from '../../../components/community/PhotoFrame';
import {FieldError} from '../../../components/FieldError';
import {NoticeBanner} from '../../../components/NoticeBanner';
import type {LocalFile} from '../../../native/LocalFile';
import {getErrorMessage} from '../../../utils/errorMessages';
import {usePickPhoto} from '../usePickPhoto';

interface PhotoFieldProps {
  file: LocalFile | null;
  onChange(file: LocalFile | null): void;
}

export function PhotoField({file, onChange}: PhotoFieldProps) {
  const {t} = useTranslation('community');
  const picker = usePickPhoto(onChange);

  if (file) {
    return (
      <>
        <View accessible role="img" aria-label={t('composer.chosenPhoto')}>
          <PhotoFrame uri={file.uri} />
        </View>
        <Button
          isSmall
          variant="outline"
          icon={X}
          label={t('composer.removePhoto')}
          onPress={() => onChange(null)}
        />
      </>
    );
  }
  return (
    <>
      <Button
        variant="outline"
        icon={ImagePlus}
        label={t('composer.addPhoto')}
        isBusy={picker.isPending}
        onPress={picker.mutate}
      />
      <FieldError message={picker.error && getErrorMessage(picker.error)} />
      {picker.data === 'denied' && (
        <NoticeBanner
          lead={t('composer.deniedLead')}
          message={t('composer.denied')}>
          <Button
            isSmall
            variant="outline"
            label={t('composer.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        </NoticeBanner>
      )}
    </>
  );
}
