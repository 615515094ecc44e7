import Eye from 'lucide-react-native/icons/eye';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ContentStatus} from '../../../api/editor';
import {Button} from '../../../components/Button';
import {useTheme} from '../../../themes/useTheme';
import type {ContentSubmission} from '../hooks/useContentSubmission';
import {SaveDraftButton} from './SaveDraftButton';
import {WithdrawButton} from './WithdrawButton';

interface FormActionsProps {
  storedStatus: ContentStatus | undefined;
  canSave: boolean;
  submission: ContentSubmission;
  onPreview(): void;
}

/** The actions that follow the fields. At large text they include the footer's second button. */
export function FormActions({
  storedStatus,
  onPreview,
  ...buttonProps
}: FormActionsProps) {
  const {t} = useTranslation('editor');
  const {isLargeText} = useTheme();
  const isPublished = storedStatus === 'published';
  return (
    <View className="gap-2.5 pt-3">
      <Button
        variant="soft"
        icon={Eye}
        label={t('actions.preview')}
        onPress={onPreview}
      />
      {!isPublished && isLargeText && <SaveDraftButton {...buttonProps} />}
      {isPublished && <WithdrawButton status="draft" {...buttonProps} />}
      {storedStatus && storedStatus !== 'archived' && (
        <WithdrawButton status="archived" {...buttonProps} />
      )}
    </View>
  );
}
