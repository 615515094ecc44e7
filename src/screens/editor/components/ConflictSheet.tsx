import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {ContentSubmission} from '../hooks/useContentSubmission';

interface ConflictSheetProps {
  submission: ContentSubmission;
  onLoadNewerVersion(): void;
}

export function ConflictSheet({
  submission,
  onLoadNewerVersion,
}: ConflictSheetProps) {
  const {t} = useTranslation(['editor', 'common']);
  return (
    <Sheet
      isVisible={submission.hasConflict}
      title={t('conflict.title')}
      onClose={submission.dismissConflict}
      footer={
        <Button
          variant="text"
          label={t('common:unsavedChanges.keep')}
          onPress={submission.dismissConflict}
        />
      }>
      <Text color="textSecondary">{t('conflict.message')}</Text>
      <Button label={t('conflict.load')} onPress={onLoadNewerVersion} />
      <Button
        variant="dangerOutline"
        label={t('conflict.overwrite')}
        onPress={submission.overwriteNewerVersion}
      />
    </Sheet>
  );
}
