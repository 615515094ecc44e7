import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';

/** Asks before its screen is left by any route, including the back gesture and Android's button. */
export function UnsavedChangesDialog({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setBlockedAction(data.action),
  );

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keep')}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
