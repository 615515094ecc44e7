import {useTranslation} from 'react-i18next';
import type {Profile} from '../../../api/profile';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {useProgrammeQuery} from '../../../hooks/programmeQueries';
import {countDoneSessions} from '../../../utils/programme';
import type {Answers} from '../../../utils/questionnaire';

interface AvailabilityDialogProps {
  profile: Profile;
  answers: Answers;
  onConfirm(): void;
  onCancel(): void;
}

export function AvailabilityDialog({
  profile,
  answers,
  onConfirm,
  onCancel,
}: AvailabilityDialogProps) {
  const {t} = useTranslation('settings');
  const {data: programme} = useProgrammeQuery();
  const doneCount = countDoneSessions(programme?.sessions ?? []);

  function getTitle(): string {
    if (answers.availableDays.length !== profile.availableDays.length) {
      return t('availability.dayCountTitle', {
        count: answers.availableDays.length,
      });
    }
    return answers.sessionMinutes === profile.sessionMinutes
      ? t('availability.daysTitle')
      : t('availability.minutesTitle', {minutes: answers.sessionMinutes});
  }

  return (
    <ConfirmDialog
      isVisible
      title={getTitle()}
      message={t('availability.message', {count: doneCount})}
      confirmLabel={t('availability.confirm')}
      cancelLabel={t('availability.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
