import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {Text} from '../../../components/Text';
import {openLegalPage} from '../../../utils/legalPages';

interface ConsentDialogProps {
  isVisible: boolean;
  onAgree(): void;
  onCancel(): void;
}

export function ConsentDialog({
  isVisible,
  onAgree,
  onCancel,
}: ConsentDialogProps) {
  const {t} = useTranslation(['onboarding', 'common']);
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('consent.title')}
      message={t('consent.purpose')}
      confirmLabel={t('consent.agree')}
      cancelLabel={t('consent.decline')}
      onConfirm={onAgree}
      onCancel={onCancel}>
      <Text color="textSecondary">{t('consent.control')}</Text>
      <NoticeBanner message={t('common:healthNotice')} />
      <Button
        isSmall
        variant="soft"
        label={t('consent.privacy')}
        className="self-start"
        onPress={() => openLegalPage('privacy')}
      />
    </ConfirmDialog>
  );
}
