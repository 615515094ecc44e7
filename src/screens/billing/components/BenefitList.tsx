import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';

const BENEFITS = ['videos', 'spaces', 'newContent'] as const;

export function BenefitList() {
  const {t} = useTranslation('billing');
  return (
    <View className="gap-1 py-1">
      {BENEFITS.map(benefit => (
        <View key={benefit} className="flex-row gap-2.5">
          <Icon
            icon={Check}
            color="success"
            size={22}
            strokeWidth={2.4}
            alignWith="body"
          />
          <Text className="flex-1">{t(`benefits.${benefit}`)}</Text>
        </View>
      ))}
    </View>
  );
}
