import {View} from 'react-native';
import type {Post} from '../../api/community';
import {Text} from '../Text';
import {AuthorAvatar} from './AuthorAvatar';
import {AuthorName} from './AuthorName';

export function CommentPreview({
  author,
  text,
}: NonNullable<Post['latestComment']>) {
  return (
    <View className="flex-row gap-2.5 pt-1">
      <AuthorAvatar author={author} size={36} />
      <View className="flex-1 gap-0.5">
        <AuthorName author={author} variant="label" />
        <Text>{text}</Text>
      </View>
    </View>
  );
}
