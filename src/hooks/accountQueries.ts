import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  changePassword,
  deleteAccount,
  fetchAccountExport,
  updateAccount,
} from '../api/account';
import type {Profile} from '../api/profile';
import {useServices} from '../native/services';
import {userUpdated} from '../store/authSessionSlice';
import {signOut} from '../store/authSessionThunks';
import {useAppDispatch} from '../store/store';
import {showToast} from '../utils/toast';
import {profileKeys} from './profileQueries';

const EXPORT_FILE_NAME = 'Goodstead data.json';
const EXPORT_PATH = `exports/${EXPORT_FILE_NAME}`;

export function useAccountUpdateMutation() {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateAccount,
    onSuccess: ({displayName}) => {
      dispatch(userUpdated({displayName}));
      queryClient.setQueryData<Profile>(
        profileKeys.all,
        profile => profile && {...profile, displayName},
      );
    },
  });
}

export function usePasswordChangeMutation() {
  return useMutation({mutationFn: changePassword});
}

/** Writes the member's data to a file and opens the share sheet for it. */
export function useAccountExportMutation() {
  const {fileSharing, fileStorage} = useServices();
  return useMutation({
    mutationFn: async () => {
      const json = JSON.stringify(await fetchAccountExport(), null, 2);
      await fileStorage.writeText(EXPORT_PATH, json);
      await fileSharing.shareFile({
        uri: await fileStorage.getUri(EXPORT_PATH),
        name: EXPORT_FILE_NAME,
        mimeType: 'application/json',
      });
    },
  });
}

export function useAccountDeletionMutation() {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      await dispatch(signOut());
      showToast(t('deletion.done'));
    },
  });
}
