import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';

/** Looks like the search field of the screen that it opens. */
export function SearchButton({onPress}: {onPress(): void}) {
  const {t} = useTranslation('library');
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-2.5 rounded-hero border-[1.5px] border-border-strong bg-surface px-4 py-2 active:bg-surface-muted">
      <Icon icon={Search} color="textSecondary" />
      <Text color="textSecondary" className="flex-1">
        {t('search')}
      </Text>
    </Pressable>
  );
}
