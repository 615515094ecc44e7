import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import type {PlannedSession} from '../../../api/programme';
import {Button} from '../../../components/Button';
import {useSetSessionSkipped} from '../../../hooks/programmeQueries';
import {showToast} from '../../../utils/toast';

export function SkipButton({session}: {session: PlannedSession}) {
  const {t} = useTranslation('programme');
  const isSkipped = session.status === 'skipped';
  const {mutate: setSkipped, isPending} = useSetSessionSkipped(
    session.id,
    isNowSkipped =>
      showToast(t(isNowSkipped ? 'detail.skipped' : 'detail.restored')),
  );
  return (
    <Button
      variant="text"
      icon={isSkipped ? Undo2 : SkipForward}
      label={t(isSkipped ? 'detail.restore' : 'detail.skip')}
      isBusy={isPending}
      onPress={() => setSkipped(!isSkipped)}
    />
  );
}
