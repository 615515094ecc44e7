import {useNavigation} from '@react-navigation/native';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import {useTranslation} from 'react-i18next';
import type {ContentItem} from '../../../api/content';
import {Button} from '../../../components/Button';
import {useSwapSession} from '../../../hooks/programmeQueries';
import type {RootScreenProps} from '../../../navigation/types';
import {showToast} from '../../../utils/toast';

interface SwapButtonProps {
  plannedSessionId: string;
  replacement: ContentItem;
}

export function SwapButton({plannedSessionId, replacement}: SwapButtonProps) {
  const {t} = useTranslation('programme');
  const navigation =
    useNavigation<RootScreenProps<'SessionDetail'>['navigation']>();
  const {mutate: swapSession, isPending} = useSwapSession(
    plannedSessionId,
    contentId => {
      navigation.setParams({contentId, plannedSessionId});
      showToast(t('feeling.swapped'));
    },
  );
  return (
    <Button
      isSmall
      variant="outline"
      icon={Repeat2}
      label={t('feeling.swap')}
      accessibilityLabel={t('feeling.swapLabel', {title: replacement.title})}
      isBusy={isPending}
      onPress={() => swapSession(replacement.id)}
    />
  );
}
