import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import inputLimits from '../../../api/inputLimits.json';
import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/FieldError';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {UnsavedChangesDialog} from '../../../components/UnsavedChangesDialog';
import {usePostOutbox} from '../../../hooks/usePostOutbox';
import type {LocalFile} from '../../../native/LocalFile';
import type {QueuedPost} from '../../../store/outbox/communityOperations';
import type {OutboxEntry} from '../../../store/outbox/outboxSlice';
import {getErrorMessage} from '../../../utils/errorMessages';
import {countCharacters, isWithinLimit} from '../../../utils/text';
import {PhotoField} from './PhotoField';

const TEXT_LIMIT = inputLimits.PostInput.text;
const REMAINING_COUNT_THRESHOLD = 100;
// A long post scrolls inside the field, so that the caret stays above the keyboard.
const INPUT_STYLE = {minHeight: 150, maxHeight: 220};

interface PostComposerProps {
  /** A refused post, which the new post replaces. */
  failedEntry?: OutboxEntry<QueuedPost>;
}

export function PostComposer({failedEntry}: PostComposerProps) {
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const outbox = usePostOutbox();
  const initialText = failedEntry?.payload.text ?? '';
  const [text, setText] = useState(initialText);
  const [file, setFile] = useState<LocalFile | null>(null);
  const [hasTriedToPost, setHasTriedToPost] = useState(false);
  const submission = useMutation({
    async mutationFn() {
      await outbox.enqueue(text.trim(), file);
      if (failedEntry) {
        await outbox.discard(failedEntry);
      }
    },
  });

  // Leaving after the render lets UnsavedChangesDialog see that nothing is unsaved.
  useEffect(() => {
    if (submission.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, submission.isSuccess]);

  const remainingCount = TEXT_LIMIT.maxLength - countCharacters(text);

  function getTextError(): string | null {
    if (remainingCount < 0) {
      return t('composer.tooLong', {
        count: -remainingCount,
        maxLength: TEXT_LIMIT.maxLength,
      });
    }
    return hasTriedToPost && !text.trim() ? t('composer.empty') : null;
  }

  function submitPost(): void {
    setHasTriedToPost(true);
    if (isWithinLimit(text, TEXT_LIMIT)) {
      submission.mutate();
    }
  }

  return (
    <ScrollScreen
      header={
        <NavigationHeader title={t('composer.title')} dismissal="close" />
      }
      footer={
        <>
          <FieldError
            message={submission.error && getErrorMessage(submission.error)}
          />
          <Button
            label={t('composer.submit')}
            isBusy={submission.isPending || submission.isSuccess}
            onPress={submitPost}
          />
        </>
      }>
      <OfflineBanner message={t('composer.offline')} />
      <TextField
        multiline
        autoFocus={!failedEntry}
        label={t('composer.field')}
        hint={t('composer.hint')}
        value={text}
        error={getTextError()}
        onChangeText={setText}
        style={INPUT_STYLE}
      />
      {remainingCount >= 0 && remainingCount <= REMAINING_COUNT_THRESHOLD && (
        <Text variant="label" color="textSecondary" className="text-right">
          {t('composer.remaining', {count: remainingCount})}
        </Text>
      )}
      <PhotoField file={file} onChange={setFile} />
      <Button
        isSmall
        variant="text"
        label={t('guidelines.title')}
        onPress={() => navigation.navigate('CommunityGuidelines')}
      />
      <UnsavedChangesDialog
        hasUnsavedChanges={
          !submission.isSuccess &&
          (text.trim() !== initialText || file !== null)
        }
      />
    </ScrollScreen>
  );
}
