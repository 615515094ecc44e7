import {useNavigation} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePostingStatusQuery} from '../../hooks/communityQueries';
import {useOutboxEntries} from '../../hooks/useOutbox';
import {Button} from '../Button';
import {NoticeBanner} from '../NoticeBanner';
import {Text} from '../Text';
import {QueuedCommentCard} from './QueuedCommentCard';
import {SuspensionNotice} from './SuspensionNotice';

/** What the user must know about their own posts and comments, wherever in the feed those are. */
export function FeedNotices() {
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const {data: status} = usePostingStatusQuery();
  const failedEntries = useOutboxEntries('createComment').filter(
    entry => entry.errorCode,
  );
  const postId = status?.postIdsUnderReview[0];
  return (
    <>
      {status?.isSuspended && <SuspensionNotice />}
      {postId && (
        <NoticeBanner
          tone="warning"
          icon={EyeOff}
          message={t('status.underReview')}>
          <Button
            isSmall
            variant="outline"
            label={t('status.view')}
            onPress={() => navigation.navigate('Post', {postId})}
          />
        </NoticeBanner>
      )}
      {failedEntries.map(entry => (
        <View key={entry.id} className="gap-2">
          <Text variant="bodyStrong" className="px-1">
            {t('comments.failedTitle')}
          </Text>
          <QueuedCommentCard entry={entry} />
        </View>
      ))}
    </>
  );
}
