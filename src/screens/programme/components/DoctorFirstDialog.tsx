import {useTranslation} from 'react-i18next';
import type {CareState} from '../../../api/programme';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';

interface DoctorFirstDialogProps {
  isVisible: boolean;
  reason: NonNullable<CareState['doctorFirstReason']>;
  onStart(): void;
  onClose(): void;
}

/** Unlike in ConfirmDialog, the primary button is the one that does not continue. */
export function DoctorFirstDialog({
  isVisible,
  reason,
  onStart,
  onClose,
}: DoctorFirstDialogProps) {
  const {t} = useTranslation('programme');
  return (
    <Sheet
      isVisible={isVisible}
      title={t('doctorFirst.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('doctorFirst.wait')} onPress={onClose} />
          <Button
            variant="text"
            label={t('doctorFirst.start')}
            onPress={onStart}
          />
        </>
      }>
      <Text color="textSecondary">{t(`doctorFirst.${reason}`)}</Text>
    </Sheet>
  );
}
