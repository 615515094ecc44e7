import {type PropsWithChildren, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ItemReference, Post, PostComment} from '../../api/community';
import {useAuthorName} from '../../hooks/useAuthorName';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useTheme} from '../../themes/useTheme';
import {Button} from '../Button';
import {Card} from '../Card';
import {Text} from '../Text';
import {selectItemAction} from './itemActions';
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
  const {t} = useTranslation('community');
  const {isExtraLargeText} = useTheme();
  const authorName = useAuthorName(item.author);
  const action = selectItemAction(useCurrentUser(), item.author);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // On the button, the negative margin would reduce its percentage max-width in Yoga.
  const actionButton = (
    <View className="-mr-3">
      <Button
        isSmall
        variant="quiet"
        icon={action.icon}
        label={t(`${action.name}.action`)}
        accessibilityLabel={t(`${action.name}.label.${kind}`, {
          name: authorName,
        })}
        onPress={() => setIsDialogOpen(true)}
      />
    </View>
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
      {isDialogOpen && (
        <action.Dialog
          item={{kind, id: item.id}}
          author={item.author}
          onClose={() => setIsDialogOpen(false)}
          onRemoved={onRemoved}
        />
      )}
    </Card>
  );
}
