import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';

const RULES = [
  {name: 'kindness', icon: HeartHandshake},
  {name: 'advice', icon: Stethoscope},
  {name: 'privacy', icon: Lock},
  {name: 'selling', icon: MegaphoneOff},
] as const;

export function Guidelines() {
  const {t} = useTranslation('community');
  const {isExtraLargeText} = useTheme();
  return (
    <>
      <Text className="px-1">{t('guidelines.introduction')}</Text>
      <Card className="gap-4">
        {RULES.map(({name, icon}) => (
          <View
            key={name}
            className={`gap-3 ${isExtraLargeText ? '' : 'flex-row'}`}>
            <View className="h-11 w-11 items-center justify-center rounded-thumbnail bg-primary-soft">
              <Icon icon={icon} color="primary" />
            </View>
            <View className="shrink gap-0.5">
              <Text variant="button">
                {t(`guidelines.rules.${name}.title`)}
              </Text>
              <Text variant="label" color="textSecondary">
                {t(`guidelines.rules.${name}.description`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
      <Text variant="label" color="textSecondary" className="px-1">
        {t('guidelines.enforcement')}
      </Text>
    </>
  );
}
