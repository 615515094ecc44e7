import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {User} from '../../../api/auth';
import type {Author} from '../../../api/community';
import {Button} from '../../../components/Button';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useAuthorName} from '../useAuthorName';
import {DeleteItemDialog} from './DeleteItemDialog';
import {HideItemDialog} from './HideItemDialog';
import type {ItemDialogProps} from './ItemDialogProps';
import {ReportSheet} from './ReportSheet';

const ACTIONS = {
  delete: {icon: Trash, Dialog: DeleteItemDialog},
  hide: {icon: EyeOff, Dialog: HideItemDialog},
  report: {icon: Flag, Dialog: ReportSheet},
};

interface ItemActionButtonProps extends Omit<ItemDialogProps, 'onClose'> {
  author: Author | null;
}

function selectAction(user: User, author: Author | null): keyof typeof ACTIONS {
  if (author?.id === user.id) {
    return 'delete';
  }
  return user.role === 'coach' ? 'hide' : 'report';
}

/** Delete for the item's author, Hide for a coach, and Report for another member. */
export function ItemActionButton({
  item,
  author,
  onRemoved,
}: ItemActionButtonProps) {
  const {t} = useTranslation('community');
  const name = useAuthorName(author);
  const action = selectAction(useCurrentUser(), author);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const {icon, Dialog} = ACTIONS[action];
  return (
    <>
      <Button
        isSmall
        variant="quiet"
        icon={icon}
        label={t(`${action}.action`)}
        accessibilityLabel={t(`${action}.label.${item.kind}`, {name})}
        onPress={() => setIsDialogOpen(true)}
        className="-mr-3"
      />
      {isDialogOpen && (
        <Dialog
          item={item}
          author={author}
          onClose={() => setIsDialogOpen(false)}
          onRemoved={onRemoved}
        />
      )}
    </>
  );
}
