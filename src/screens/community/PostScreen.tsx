import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {hasErrorCode} from '../../api/errors';
import inputLimits from '../../api/inputLimits.json';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SuspensionNotice} from '../../components/community/SuspensionNotice';
import {EmptyState} from '../../components/EmptyState';
import {MessageComposer} from '../../components/MessageComposer';
import {NavigationHeader} from '../../components/NavigationHeader';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SkeletonRows} from '../../components/SkeletonRows';
import {UnsavedChangesDialog} from '../../components/UnsavedChangesDialog';
import {
  usePostingStatusQuery,
  usePostQuery,
} from '../../hooks/communityQueries';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useOutbox} from '../../hooks/useOutbox';
import type {RootScreenProps} from '../../navigation/types';
import {CommentList} from './components/CommentList';

export function PostScreen({route, navigation}: RootScreenProps<'Post'>) {
  const {t} = useTranslation('community');
  const {postId} = route.params;
  const query = usePostQuery(postId);
  const isSuspended = usePostingStatusQuery().data?.isSuspended;
  const outbox = useOutbox('createComment');
  const bottomInset = useBottomInset();
  const [draft, setDraft] = useState('');
  const header = <NavigationHeader title={t('post.title')} />;
  const post = query.data;

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <ScrollScreen header={header}>
        <Card>
          <EmptyState
            scene="emptySearch"
            title={t('post.goneTitle')}
            message={t('post.goneMessage')}>
            <Button label={t('post.goneAction')} onPress={navigation.goBack} />
          </EmptyState>
        </Card>
      </ScrollScreen>
    );
  }
  if (!post) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback
          query={query}
          errorTitle={t('post.errorTitle')}
          skeleton={<SkeletonRows leading="avatar" />}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      {header}
      <CommentList post={post} postQuery={query} />
      {post.status === 'visible' && !isSuspended ? (
        <MessageComposer
          label={t('comments.field')}
          value={draft}
          limit={inputLimits.CommentInput.text}
          onChangeText={setDraft}
          onSend={text => outbox.enqueue({id: generateUuid(), postId, text})}
        />
      ) : (
        <View className="px-4 pt-2" style={{paddingBottom: bottomInset + 8}}>
          {isSuspended && <SuspensionNotice />}
        </View>
      )}
      <UnsavedChangesDialog hasUnsavedChanges={draft.trim() !== ''} />
    </Screen>
  );
}
