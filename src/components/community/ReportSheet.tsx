import Ban from 'lucide-react-native/icons/ban';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Author, ReportReason} from '../../api/community';
import {useBlockMember, useReportItem} from '../../hooks/communityQueries';
import {getErrorMessage} from '../../utils/errorMessages';
import {showToast} from '../../utils/toast';
import {Button} from '../Button';
import {Divider} from '../Divider';
import {FieldError} from '../FieldError';
import {RadioGroup} from '../RadioGroup';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import type {ItemDialogProps} from './ItemDialogProps';

const REPORT_REASONS: ReportReason[] = [
  'unkind',
  'unsafe-advice',
  'advertising',
  'personal-details',
  'other',
];

interface ReportSheetProps extends ItemDialogProps {
  author: Author | null;
}

/** Reports a post or comment, or blocks the member who wrote it. */
export function ReportSheet({
  item,
  author,
  onClose,
  onRemoved,
}: ReportSheetProps) {
  const {t} = useTranslation(['community', 'common']);
  const reportMutation = useReportItem(item);
  const blockMutation = useBlockMember();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [error, setError] = useState<string | null>(null);

  function createCallbacks(confirmation: string) {
    return {
      onSuccess(): void {
        showToast(confirmation);
        onClose();
        onRemoved?.();
      },
      onError: (cause: Error) => setError(getErrorMessage(cause)),
    };
  }

  function sendReport(): void {
    if (reason) {
      reportMutation.mutate(reason, createCallbacks(t('report.done')));
    } else {
      setError(t('report.reasonRequired'));
    }
  }

  return (
    <Sheet
      isVisible
      title={t(`report.title.${item.kind}`)}
      onClose={onClose}
      footer={
        <>
          <FieldError message={error} />
          <Button
            label={t('report.submit')}
            isBusy={reportMutation.isPending}
            onPress={sendReport}
          />
          <Button
            label={t('common:actions.cancel')}
            variant="text"
            onPress={onClose}
          />
        </>
      }>
      <Text variant="label" color="textSecondary">
        {t('report.message')}
      </Text>
      <RadioGroup
        accessibilityLabel={t(`report.title.${item.kind}`)}
        options={REPORT_REASONS.map(value => ({
          value,
          label: t(`reasons.${value}`),
        }))}
        value={reason}
        onChange={value => {
          setReason(value);
          setError(null);
        }}
      />
      {author && !author.isCoach && (
        <>
          <Divider className="my-1" />
          <Button
            isSmall
            variant="dangerOutline"
            icon={Ban}
            label={t('block.action', {name: author.name})}
            isBusy={blockMutation.isPending}
            onPress={() =>
              blockMutation.mutate(
                author.id,
                createCallbacks(t('block.done', {name: author.name})),
              )
            }
          />
          <Text variant="label" color="textSecondary" className="text-center">
            {t('block.explanation')}
          </Text>
        </>
      )}
    </Sheet>
  );
}
