import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {usePostingStatusQuery} from '../../hooks/communityQueries';
import {useOutboxEntries} from '../../hooks/useOutbox';
import type {RootScreenProps} from '../../navigation/types';
import {Guidelines} from './components/Guidelines';
import {PostComposer} from './components/PostComposer';

export function NewPostScreen({route}: RootScreenProps<'NewPost'>) {
  const {t} = useTranslation('community');
  const queuedEntries = useOutboxEntries('createPost');
  const hasPosted = usePostingStatusQuery().data?.hasPosted;
  const [hasAcceptedGuidelines, setHasAcceptedGuidelines] = useState(
    Boolean(hasPosted) || queuedEntries.length > 0,
  );

  if (hasAcceptedGuidelines) {
    const failedEntryId = route.params?.failedEntryId;
    return (
      <PostComposer
        failedEntry={queuedEntries.find(({id}) => id === failedEntryId)}
      />
    );
  }
  return (
    <ScrollScreen
      header={
        <NavigationHeader
          title={t('guidelines.firstPostTitle')}
          dismissal="close"
        />
      }
      footer={
        <Button
          label={t('guidelines.accept')}
          onPress={() => setHasAcceptedGuidelines(true)}
        />
      }>
      <Guidelines />
    </ScrollScreen>
  );
}
