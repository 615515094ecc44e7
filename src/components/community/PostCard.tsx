import {useNavigation} from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Post} from '../../api/community';
import {AdaptiveRow} from '../AdaptiveRow';
import {Button} from '../Button';
import {CommentPreview} from './CommentPreview';
import {ItemCard} from './ItemCard';
import {LikeButton} from './LikeButton';
import {PhotoButton} from './PhotoButton';

interface PostCardProps {
  post: Post;
  /** On the post's own screen, the comments follow the card. */
  isOpen?: boolean;
  onRemoved?(): void;
}

export const PostCard = memo(function PostCardView({
  post,
  isOpen = false,
  onRemoved,
}: PostCardProps) {
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const {commentCount, latestComment} = post;
  return (
    <ItemCard kind="post" item={post} onRemoved={onRemoved}>
      {post.photo && <PhotoButton photo={post.photo} />}
      {post.status === 'visible' && (
        <AdaptiveRow>
          <LikeButton post={post} />
          {!isOpen && (
            <Button
              isSmall
              variant="muted"
              icon={MessageSquare}
              className="!px-2"
              label={
                commentCount
                  ? t('post.commentCount', {count: commentCount})
                  : t('post.comment')
              }
              onPress={() => navigation.navigate('Post', {postId: post.id})}
            />
          )}
        </AdaptiveRow>
      )}
      {latestComment && !isOpen && <CommentPreview {...latestComment} />}
    </ItemCard>
  );
});
