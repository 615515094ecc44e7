import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {MessageList} from '../../components/chat/MessageList';
import {ThreadComposer} from '../../components/chat/ThreadComposer';
import {Divider} from '../../components/Divider';
import {EmptyState} from '../../components/EmptyState';
import {NavigationHeader} from '../../components/NavigationHeader';
import {NoticeBanner} from '../../components/NoticeBanner';
import {Screen} from '../../components/Screen';
import {useThreadQuery} from '../../hooks/chatQueries';
import type {RootScreenProps} from '../../navigation/types';
import {DismissButton} from './components/DismissButton';
import {HeaderAction} from './components/HeaderAction';

export function CoachThreadScreen({
  navigation,
  route,
}: RootScreenProps<'CoachThread'>) {
  const {t} = useTranslation(['coach', 'common']);
  const {threadId} = route.params;
  const {data: thread} = useThreadQuery(threadId);
  const isFormerMember = thread?.memberName === null;

  return (
    <Screen>
      <NavigationHeader
        title={
          thread
            ? (thread.memberName ?? t('common:formerMember'))
            : t('thread.title')
        }
        action={
          thread &&
          !isFormerMember && (
            <HeaderAction
              label={t('thread.profile')}
              icon={UserRound}
              onPress={() =>
                navigation.navigate(
                  'CoachMember',
                  {memberId: thread.memberId},
                  {pop: true},
                )
              }
            />
          )
        }
      />
      <Divider />
      <MessageList
        threadId={threadId}
        emptyState={
          <EmptyState
            scene="coach"
            title={t('thread.empty.title')}
            message={t('thread.empty.message')}
          />
        }>
        {thread?.hasOpenFlag && (
          <NoticeBanner
            tone="danger"
            icon={Flag}
            lead={t('thread.openFlag.lead')}
            message={t('thread.openFlag.message')}
          />
        )}
        {thread?.awaitingCoach && <DismissButton threadId={threadId} />}
      </MessageList>
      {!isFormerMember && <ThreadComposer threadId={threadId} />}
    </Screen>
  );
}
