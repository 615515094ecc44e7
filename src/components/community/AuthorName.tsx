import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Author} from '../../api/community';
import {useAuthorName} from '../../hooks/useAuthorName';
import {Badge} from '../Badge';
import {Text} from '../Text';

interface AuthorNameProps {
  author: Author | null;
  variant?: 'bodyStrong' | 'label';
}

export function AuthorName({author, variant = 'bodyStrong'}: AuthorNameProps) {
  const {t} = useTranslation('community');
  const name = useAuthorName(author);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant={variant} weight="medium" className="max-w-full">
        {name}
      </Text>
      {author?.isCoach && (
        <Badge label={t('author.coach')} tone="primary" icon={BadgeCheck} />
      )}
    </View>
  );
}
