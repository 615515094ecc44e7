import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ContentItem} from '../../../api/content';
import {Badge} from '../../../components/Badge';
import {IconButton} from '../../../components/IconButton';
import {ScreenTitle} from '../../../components/ScreenTitle';
import {Text} from '../../../components/Text';
import {formatSessionDetails} from '../../../utils/programme';

interface PlayerHeaderProps {
  content: ContentItem | undefined;
  isDone: boolean;
}

export function PlayerHeader({content, isDone}: PlayerHeaderProps) {
  const {t} = useTranslation('player');
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-3 px-4 pb-2.5"
      style={{paddingTop: Math.max(top, 12)}}>
      <IconButton
        icon={X}
        accessibilityLabel={t('close')}
        onPress={navigation.goBack}
      />
      {content && (
        <View className="flex-1">
          <ScreenTitle variant="subheading" maxScale={1.2}>
            {content.title}
          </ScreenTitle>
          {isDone ? (
            <Badge label={t('rating.doneTitle')} tone="success" icon={Check} />
          ) : (
            <Text variant="label" color="textSecondary" maxScale={1.2}>
              {formatSessionDetails(content)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
