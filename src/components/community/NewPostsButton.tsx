import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useBottomInset} from '../../hooks/useBottomInset';
import {shadows} from '../../themes/colors';
import {Button} from '../Button';

/** Floats over the feed, so that its arrival moves nothing. */
export function NewPostsButton({onPress}: {onPress(): void}) {
  const {t} = useTranslation('community');
  const bottomInset = useBottomInset();
  useAnnouncement(t('feed.showNewPosts'));
  return (
    <View
      className="absolute max-w-full self-center rounded-hero"
      style={{bottom: bottomInset + 8, boxShadow: shadows.floating}}>
      <Button
        isSmall
        icon={ArrowUp}
        label={t('feed.showNewPosts')}
        onPress={onPress}
      />
    </View>
  );
}
