import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import type {ExerciseSession} from '../hooks/useExerciseSession';

export function MarkDoneButton({session}: {session: ExerciseSession}) {
  const {t} = useTranslation('player');
  return (
    <Button
      isSmall
      variant={session.isDone ? 'primary' : 'outline'}
      icon={Check}
      label={t(session.isDone ? 'finish' : 'markDone')}
      isDisabled={session.playback.durationSec === 0}
      onPress={session.markDone}
    />
  );
}
