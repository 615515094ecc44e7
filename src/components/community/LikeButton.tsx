import Heart from 'lucide-react-native/icons/heart';
import {useTranslation} from 'react-i18next';
import type {Post} from '../../api/community';
import {useSetLike} from '../../hooks/communityQueries';
import {showErrorToast} from '../../utils/toast';
import {Button} from '../Button';

export function LikeButton({post}: {post: Post}) {
  const {t} = useTranslation('community');
  const mutation = useSetLike(post.id);
  // While the request runs, the button shows its expected result.
  const isLiked = mutation.isPending ? mutation.variables : post.isLiked;
  const count = post.likeCount - Number(post.isLiked) + Number(isLiked);
  const label = count ? t('post.likeCount', {count}) : t('post.like');
  return (
    <Button
      isSmall
      variant={isLiked ? 'soft' : 'muted'}
      icon={Heart}
      isIconFilled={isLiked}
      label={label}
      accessibilityLabel={t(isLiked ? 'post.unlikeLabel' : 'post.likeLabel', {
        label,
      })}
      onPress={() => mutation.mutate(!isLiked, {onError: showErrorToast})}
    />
  );
}
