import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../hooks/useIsOnline';

const EMERGENCY_SIGNS = [
  'chestPain',
  'breathlessness',
  'dizziness',
  'coldSweat',
  'irregularHeartbeat',
  'weakness',
] as const;

interface UnwellSheetProps {
  isVisible: boolean;
  onEndSession(): void;
  onClose(): void;
}

export function UnwellSheet({
  isVisible,
  onEndSession,
  onClose,
}: UnwellSheetProps) {
  const {t} = useTranslation('player', {keyPrefix: 'unwell'});
  const isOnline = useIsOnline();
  return (
    <Sheet
      isVisible={isVisible}
      title={t('title')}
      onClose={onClose}
      footer={<Button label={t('endSession')} onPress={onEndSession} />}>
      <View className="gap-1.5 rounded-field bg-danger-soft p-4">
        <Text variant="button" color="danger">
          {t('emergency')}
        </Text>
        {EMERGENCY_SIGNS.map(sign => (
          <View key={sign} className="flex-row gap-2">
            <Text aria-hidden>•</Text>
            <Text className="flex-1">{t(`signs.${sign}`)}</Text>
          </View>
        ))}
      </View>
      <NoticeBanner message={t(isOnline ? 'coachOnline' : 'coachOffline')} />
    </Sheet>
  );
}
