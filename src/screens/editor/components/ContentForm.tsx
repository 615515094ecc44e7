import {useNavigation} from '@react-navigation/native';
import {useIsMutating} from '@tanstack/react-query';
import {useEffect} from 'react';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EditorContent} from '../../../api/editor';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {UnsavedChangesDialog} from '../../../components/UnsavedChangesDialog';
import {editorKeys, useMediaAssetQuery} from '../../../hooks/editorQueries';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useKeepAwake} from '../../../hooks/useKeepAwake';
import {
  BLANK_VALUES,
  convertToFormValues,
  convertToInput,
  findBlocker,
  MEDIA_KINDS,
} from '../contentForm';
import {getPublicationStatus} from '../contentList';
import {useContentSubmission} from '../hooks/useContentSubmission';
import {CaptionsField} from './CaptionsField';
import {ConflictSheet} from './ConflictSheet';
import {DetailFields} from './DetailFields';
import {FormActions} from './FormActions';
import {FormFooter} from './FormFooter';
import {FormHeading} from './FormHeading';
import {ContentTextField} from './ContentTextField';
import {KindField} from './KindField';
import {MediaField} from './MediaField';
import {PosterField} from './PosterField';
import {PublishingFields} from './PublishingFields';
import {SafetyFields} from './SafetyFields';
import {StatusBadge} from './StatusBadge';

interface ContentFormProps {
  contentId: string;
  /** The stored item, unless the form creates one. */
  item?: EditorContent;
  onLoadNewerVersion(): void;
}

export function ContentForm({
  contentId,
  item,
  onLoadNewerVersion,
}: ContentFormProps) {
  const {t} = useTranslation('editor', {keyPrefix: 'form'});
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: item ? convertToFormValues(item) : BLANK_VALUES,
  });
  const [kind, mediaKey] = useWatch({
    control: form.control,
    name: ['kind', 'mediaKey'],
  });
  const submission = useContentSubmission(form, contentId, item?.version ?? 0);
  const {data: media} = useMediaAssetQuery(mediaKey);
  const isUploading = useIsMutating({mutationKey: editorKeys.upload}) > 0;
  const isOnline = useIsOnline();
  useKeepAwake(isUploading);

  // In an effect, so that UnsavedChangesDialog has stopped guarding the screen.
  useEffect(() => {
    if (submission.isSaved) {
      navigation.goBack();
    }
  }, [navigation, submission.isSaved]);

  const mediaKind = MEDIA_KINDS[kind];
  const currentKey = item?.media?.key ?? null;
  const readyKey = media?.status === 'ready' ? media.key : currentKey;
  const blocker = findBlocker({
    isOnline,
    isUploading,
    isProcessing: media?.status === 'processing',
    needsFile: mediaKind !== null && readyKey === null,
  });
  const actionProps = {
    storedStatus: item?.status,
    canSave: isOnline && !isUploading,
    submission,
  };
  const isDirty = form.formState.isDirty || isUploading;

  function openPreview(): void {
    const input = convertToInput(form.getValues(), 'draft');
    navigation.navigate('ContentPreview', {
      contentId,
      input: {...input, mediaKey: readyKey},
    });
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        background="surface"
        header={
          <NavigationHeader
            title={t(item ? 'editTitle' : 'createTitle')}
            dismissal="close"
          />
        }
        footer={<FormFooter {...actionProps} blocker={blocker} />}>
        {item ? (
          <StatusBadge
            status={getPublicationStatus(item)}
            publishedAt={item.publishedAt}
          />
        ) : (
          <KindField isLocked={isUploading || mediaKey !== null} />
        )}
        {mediaKind && (
          <MediaField
            key={mediaKind}
            kind={mediaKind}
            asset={media}
            currentKey={currentKey}
          />
        )}
        <ContentTextField name="title" />
        <ContentTextField name="summary" lineCount={2} />
        {kind === 'article' && <ContentTextField name="body" lineCount={10} />}
        <DetailFields kind={kind} />
        <FormHeading title={t('extrasHeading')} />
        <PosterField />
        {kind === 'video' && <CaptionsField />}
        {kind === 'audio' && (
          <ContentTextField name="transcript" lineCount={6} />
        )}
        <FormHeading title={t('publishingHeading')} />
        <PublishingFields />
        {kind === 'video' && <SafetyFields />}
        <FormActions {...actionProps} onPreview={openPreview} />
      </ScrollScreen>
      <ConflictSheet
        submission={submission}
        onLoadNewerVersion={onLoadNewerVersion}
      />
      <UnsavedChangesDialog
        hasUnsavedChanges={isDirty && !submission.isSaved}
      />
    </FormProvider>
  );
}
