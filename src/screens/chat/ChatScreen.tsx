import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {MessageList} from '../../components/chat/MessageList';
import {ThreadComposer} from '../../components/chat/ThreadComposer';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useOwnThreadId} from '../../hooks/chatQueries';
import {ChatHeader} from './components/ChatHeader';

export function ChatScreen() {
  const {t} = useTranslation('chat');
  const threadId = useOwnThreadId();
  return (
    <Screen background="gradient">
      <ChatHeader threadId={threadId} />
      <View className="h-px bg-border-strong opacity-30" />
      <MessageList
        threadId={threadId}
        emptyState={
          <Card>
            <EmptyState
              scene="coach"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          </Card>
        }>
        <Text variant="caption" maxScale={1.4} className="px-2 text-center">
          {t('emergencyNotice')}
        </Text>
      </MessageList>
      <ThreadComposer threadId={threadId} />
    </Screen>
  );
}
