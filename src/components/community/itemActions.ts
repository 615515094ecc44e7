import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type {User} from '../../api/auth';
import type {Author} from '../../api/community';
import {DeleteItemDialog} from './DeleteItemDialog';
import {HideItemDialog} from './HideItemDialog';
import {ReportSheet} from './ReportSheet';

/** Delete for the item's author, Hide for a coach, and Report for another member. */
export function selectItemAction(user: User, author: Author | null) {
  if (author?.id === user.id) {
    return {name: 'delete', icon: Trash, Dialog: DeleteItemDialog} as const;
  }
  return user.role === 'coach'
    ? ({name: 'hide', icon: EyeOff, Dialog: HideItemDialog} as const)
    : ({name: 'report', icon: Flag, Dialog: ReportSheet} as const);
}
