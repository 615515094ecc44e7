import {memo} from 'react';
import type {PostComment} from '../../../api/community';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {ItemActionButton} from './ItemActionButton';
import {ItemHeader} from './ItemHeader';
import {ItemStatusNotice} from './ItemStatusNotice';

export const CommentCard = memo(function CommentCardView({
  comment,
}: {
  comment: PostComment;
}) {
  const {id, author} = comment;
  return (
    <Card className="gap-2">
      <ItemHeader author={author} createdAt={comment.createdAt}>
        <ItemActionButton item={{kind: 'comment', id}} author={author} />
      </ItemHeader>
      <ItemStatusNotice status={comment.status} />
      <Text selectable>{comment.text}</Text>
    </Card>
  );
});
