import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {TransportButton} from '../../../components/TransportButton';
import {useAnnouncement} from '../../../hooks/useAnnouncement';

const MAX_STAND_COUNT = 60;

interface StandCounterProps {
  standCount: number;
  onChange(standCount: number): void;
}

export function StandCounter({standCount, onChange}: StandCounterProps) {
  const {t} = useTranslation('progress');
  useAnnouncement(t('chairStand.count', {count: standCount}));
  return (
    <Card className="gap-1">
      <Text role="heading" variant="subheading">
        {t('check.chairStand.countTitle')}
      </Text>
      <Text variant="label" color="textSecondary">
        {t('check.chairStand.countHint')}
      </Text>
      <View className="flex-row items-start">
        <TransportButton
          icon={Minus}
          label={t('check.chairStand.fewer')}
          onPress={() => onChange(Math.max(standCount - 1, 0))}
        />
        <Text
          weight="semibold"
          color="primary"
          className="flex-1 text-center"
          style={{fontSize: 72, lineHeight: 96}}>
          {standCount}
        </Text>
        <TransportButton
          icon={Plus}
          label={t('check.chairStand.more')}
          onPress={() => onChange(Math.min(standCount + 1, MAX_STAND_COUNT))}
        />
      </View>
    </Card>
  );
}
