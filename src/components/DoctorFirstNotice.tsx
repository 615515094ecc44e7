import {useNavigation} from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useTranslation} from 'react-i18next';
import type {CareState} from '../api/programme';
import {Button} from './Button';
import {NoticeBanner} from './NoticeBanner';

/** Renders nothing for a member who may exercise. */
export function DoctorFirstNotice({care}: {care: CareState}) {
  const {t} = useTranslation('programme');
  const navigation = useNavigation();
  const reason = care.doctorFirstReason;
  if (!reason) {
    return null;
  }
  return (
    <NoticeBanner
      tone="warning"
      icon={Stethoscope}
      title={t('doctorFirst.title')}
      message={t(`doctorFirst.${reason}`)}>
      {reason === 'heart' && (
        <Button
          isSmall
          variant="outline"
          label={t('doctorFirst.updateAnswer')}
          onPress={() =>
            navigation.navigate('EditAnswer', {step: 'conditions'})
          }
        />
      )}
    </NoticeBanner>
  );
}
