import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {Author} from '../../api/community';
import {useRelativeTime} from '../../hooks/useRelativeTime';
import {formatTimeAgo} from '../../utils/format';
import {Text} from '../Text';
import {AuthorAvatar} from './AuthorAvatar';
import {AuthorName} from './AuthorName';

interface ItemHeaderProps {
  author: Author | null;
  createdAt: string;
}

/** Who wrote a post or comment, and when. `children` is a badge or a button at the end. */
export function ItemHeader({
  author,
  createdAt,
  children,
}: PropsWithChildren<ItemHeaderProps>) {
  const timeAgo = useRelativeTime(createdAt, formatTimeAgo);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <View className="max-w-full flex-row items-center gap-3">
        <AuthorAvatar author={author} size={44} />
        <View accessible className="shrink">
          <AuthorName author={author} />
          <Text variant="label" color="textSecondary">
            {timeAgo}
          </Text>
        </View>
      </View>
      {children && <View className="max-w-full">{children}</View>}
    </View>
  );
}
