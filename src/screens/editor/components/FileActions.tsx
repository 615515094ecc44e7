import {useTranslation} from 'react-i18next';
import {AdaptiveRow} from '../../../components/AdaptiveRow';
import {Button} from '../../../components/Button';
import type {FileUpload} from '../hooks/useFileUpload';

interface FileActionsProps {
  upload: FileUpload;
  removeLabel?: string;
  onRemove?(): void;
}

export function FileActions({upload, removeLabel, onRemove}: FileActionsProps) {
  const {t} = useTranslation('editor', {keyPrefix: 'files'});

  function renderButton(action: string, onPress: () => void) {
    const name = t(`name.${upload.kind}`);
    return (
      <Button
        isSmall
        variant="outline"
        label={action}
        accessibilityLabel={t('actionOnFile', {action, name})}
        onPress={onPress}
      />
    );
  }

  return (
    <AdaptiveRow>
      {onRemove && renderButton(removeLabel ?? t('remove'), onRemove)}
      {renderButton(t('replace'), upload.chooseFile)}
    </AdaptiveRow>
  );
}
