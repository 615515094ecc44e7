import UserRound from 'lucide-react-native/icons/user-round';
import {View} from 'react-native';
import type {Author} from '../../api/community';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {Avatar} from '../Avatar';
import {Icon} from '../Icon';

interface AuthorAvatarProps {
  author: Author | null;
  size: 36 | 44;
}

export function AuthorAvatar({author, size}: AuthorAvatarProps) {
  const user = useCurrentUser();
  if (author) {
    // The full name gives the user the colour that their avatar has on other screens.
    const name = author.id === user.id ? user.displayName : author.name;
    return <Avatar name={name} size={size} />;
  }
  return (
    <View
      className="items-center justify-center rounded-full bg-surface-muted"
      style={{width: size, height: size}}>
      <Icon icon={UserRound} color="textSecondary" size={20} />
    </View>
  );
}
