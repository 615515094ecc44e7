import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {ItemReference, Post, PostComment} from '../../../api/community';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import {ItemActionButton} from './ItemActionButton';
import {ItemHeader} from './ItemHeader';
import {ItemStatusNotice} from './ItemStatusNotice';

interface ItemCardProps {
  kind: ItemReference['kind'];
  item: Post | PostComment;
  onRemoved?(): void;
}

/** A stored post or comment. `children` follows its text. */
export function ItemCard({
  kind,
  item,
  onRemoved,
  children,
}: PropsWithChildren<ItemCardProps>) {
  const {isExtraLargeText} = useTheme();
  const actionButton = (
    <ItemActionButton
      item={{kind, id: item.id}}
      author={item.author}
      onRemoved={onRemoved}
    />
  );
  return (
    <Card className="gap-2.5">
      <ItemHeader author={item.author} createdAt={item.createdAt}>
        {!isExtraLargeText && actionButton}
      </ItemHeader>
      <ItemStatusNotice status={item.status} />
      <Text selectable>{item.text}</Text>
      {children}
      {isExtraLargeText && (
        <View className="-mb-2 items-end">{actionButton}</View>
      )}
    </Card>
  );
}
