import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileDown from 'lucide-react-native/icons/file-down';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../themes/useTheme';
import {Card} from './Card';
import {Icon} from './Icon';
import {Text} from './Text';

export function ToolsCard() {
  const {t} = useTranslation('spaces');
  const {isExtraLargeText} = useTheme();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Spaces',
          params: {screen: 'Tools', initial: false, pop: true},
        })
      }
      className="flex-row items-center gap-3">
      {!isExtraLargeText && (
        <View className="h-14 w-14 items-center justify-center rounded-field bg-primary">
          <Icon icon={FileDown} color="onPrimary" size={28} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="subheading">{t('tools.title')}</Text>
        <Text variant="label" color="textSecondary">
          {t('tools.description')}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Card>
  );
}
