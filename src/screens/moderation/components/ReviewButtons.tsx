import type {UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReportedItem} from '../../../api/moderation';
import {AdaptiveRow} from '../../../components/AdaptiveRow';
import {Button} from '../../../components/Button';
import {HideItemDialog} from '../../../components/community/HideItemDialog';
import {useRemoveItem, useRestoreItem} from '../../../hooks/moderationQueries';
import {showErrorToast, showToast} from '../../../utils/toast';

export function ReviewButtons({item}: {item: ReportedItem}) {
  const {t} = useTranslation('community');
  const restoreMutation = useRestoreItem(item);
  const removeMutation = useRemoveItem(item);
  const [isConfirming, setIsConfirming] = useState(false);
  const isHidden = item.status === 'hidden';

  function submitDecision(
    mutation: UseMutationResult<void, Error, void>,
    confirmation: string,
  ): void {
    if (restoreMutation.isPending || removeMutation.isPending) {
      return;
    }
    mutation.mutate(undefined, {
      onSuccess: () => showToast(confirmation),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <AdaptiveRow>
        <Button
          variant="outline"
          label={t(isHidden ? 'moderation.restore' : 'moderation.keepVisible')}
          isBusy={restoreMutation.isPending}
          onPress={() =>
            submitDecision(restoreMutation, t('moderation.restored'))
          }
          className="!px-2"
        />
        {isHidden ? (
          <Button
            label={t('moderation.keepHidden')}
            isBusy={removeMutation.isPending}
            onPress={() => submitDecision(removeMutation, t('hide.done'))}
            className="!px-2"
          />
        ) : (
          <Button
            label={t(`hide.confirm.${item.kind}`)}
            onPress={() => setIsConfirming(true)}
            className="!px-2"
          />
        )}
      </AdaptiveRow>
      {isConfirming && (
        <HideItemDialog item={item} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
