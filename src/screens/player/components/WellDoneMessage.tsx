import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SceneImage} from '../../../components/SceneImage';
import {Text} from '../../../components/Text';

export function WellDoneMessage() {
  const {t} = useTranslation('player');
  return (
    <View className="grow justify-center gap-2">
      <SceneImage scene="sessionComplete" height={112} />
      <Text variant="bodyStrong" className="text-center">
        {t('rating.wellDone')}
      </Text>
    </View>
  );
}
