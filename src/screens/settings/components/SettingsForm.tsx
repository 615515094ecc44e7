import {useNavigation} from '@react-navigation/native';
import {type PropsWithChildren, type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {UnsavedChangesDialog} from '../../../components/UnsavedChangesDialog';
import {showToast} from '../../../utils/toast';

interface SettingsFormProps {
  title: string;
  successMessage: string;
  mutation: {isPending: boolean; isSuccess: boolean};
  isChanged: boolean;
  /** Shown above the Save button. */
  errors: ReactNode;
  onSubmit(): void;
}

/** A screen with a Save button. It closes when `mutation` succeeds, and guards unsaved changes. */
export function SettingsForm({
  title,
  successMessage,
  mutation: {isPending, isSuccess},
  isChanged,
  errors,
  onSubmit,
  children,
}: PropsWithChildren<SettingsFormProps>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useEffect(() => {
    if (isSuccess) {
      showToast(successMessage);
      navigation.goBack();
    }
  }, [isSuccess, navigation, successMessage]);

  return (
    <ScrollScreen
      header={<NavigationHeader title={title} />}
      footer={
        <>
          {errors}
          <Button
            label={t('actions.save')}
            isBusy={isPending}
            onPress={onSubmit}
          />
        </>
      }>
      {children}
      <UnsavedChangesDialog hasUnsavedChanges={isChanged && !isSuccess} />
    </ScrollScreen>
  );
}
