import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {ExerciseSession} from '../hooks/useExerciseSession';
import {UnwellSheet} from './UnwellSheet';

export function SessionPrompts({session}: {session: ExerciseSession}) {
  const {t} = useTranslation('player');
  const {prompt, closePrompt, stop} = session;

  function resumePlayback(): void {
    closePrompt();
    session.playback.togglePaused();
  }

  return (
    <>
      <Sheet
        isVisible={prompt === 'leaving'}
        title={t('leaving.title')}
        onClose={closePrompt}>
        <Text color="textSecondary">{t('leaving.message')}</Text>
        <Button
          variant="outline"
          label={t('leaving.inPain')}
          onPress={() => stop({isInPain: true})}
        />
        <Button
          variant="outline"
          label={t('leaving.notInPain')}
          onPress={() => stop({isInPain: false})}
        />
        <Button
          variant="text"
          label={t('leaving.resume')}
          onPress={resumePlayback}
        />
      </Sheet>
      <ConfirmDialog
        isVisible={prompt === 'ended'}
        title={t('ended.title')}
        message={t('ended.message')}
        confirmLabel={t('markDone')}
        cancelLabel={t('ended.dismiss')}
        onConfirm={session.markDone}
        onCancel={closePrompt}
      />
      <UnwellSheet
        isVisible={prompt === 'unwell'}
        onEndSession={() => stop({isInPain: false})}
        onClose={closePrompt}
      />
    </>
  );
}
