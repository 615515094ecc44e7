import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MemberFlag} from '../../../api/coach';
import inputLimits from '../../../api/inputLimits.json';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {TextField} from '../../../components/TextField';
import {useResolveFlag} from '../../../hooks/coachQueries';
import {getErrorMessage} from '../../../utils/errorMessages';
import {getFirstName, isWithinLimit} from '../../../utils/text';
import {showToast} from '../../../utils/toast';
import {formatFlagTitle} from '../formatting';
import {FlagDetails} from './FlagDetails';

const NOTE_LIMIT = inputLimits.FlagResolution.note;

export function OpenFlagBanner({flag}: {flag: MemberFlag}) {
  const {t} = useTranslation('coach');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [note, setNote] = useState('');
  const mutation = useResolveFlag(flag.id);
  const isNoteValid = isWithinLimit(note, NOTE_LIMIT);
  const name = getFirstName(flag.memberName);

  function resolveFlag(): void {
    if (isNoteValid) {
      mutation.mutate(note.trim(), {
        onSuccess() {
          setIsDialogVisible(false);
          showToast(t('resolve.done'));
        },
      });
    }
  }

  return (
    <NoticeBanner
      tone="danger"
      icon={Flag}
      title={formatFlagTitle(flag)}
      message={t(`flag.consequence.${flag.kind}`, {name})}>
      <View className="max-w-full gap-0.5">
        <FlagDetails flag={flag} />
      </View>
      <Button
        isSmall
        variant="dangerOutline"
        label={t('resolve.open')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('resolve.title', {name})}
        message={t('resolve.message', {name})}
        confirmLabel={t('resolve.confirm')}
        isBusy={mutation.isPending}
        error={mutation.error && getErrorMessage(mutation.error)}
        onConfirm={resolveFlag}
        onCancel={() => setIsDialogVisible(false)}>
        <TextField
          multiline
          label={t('resolve.note')}
          hint={t('resolve.noteHint')}
          value={note}
          onChangeText={setNote}
          error={isNoteValid ? null : t('resolve.noteTooLong', {...NOTE_LIMIT})}
          style={{minHeight: 96, maxHeight: 160}}
        />
      </ConfirmDialog>
    </NoticeBanner>
  );
}
