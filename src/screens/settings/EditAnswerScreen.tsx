import {useTranslation} from 'react-i18next';
import {NavigationHeader} from '../../components/NavigationHeader';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SkeletonRows} from '../../components/SkeletonRows';
import {useProfileQuery} from '../../hooks/profileQueries';
import type {RootScreenProps} from '../../navigation/types';
import {AnswerForm} from './components/AnswerForm';

export function EditAnswerScreen({route}: RootScreenProps<'EditAnswer'>) {
  const {step} = route.params;
  const {t} = useTranslation('settings');
  const profileQuery = useProfileQuery();
  if (profileQuery.data) {
    return <AnswerForm step={step} profile={profileQuery.data} />;
  }
  return (
    <ScrollScreen header={<NavigationHeader title={t(`answers.${step}`)} />}>
      <QueryFallback
        query={profileQuery}
        errorTitle={t('answers.loadError')}
        skeleton={<SkeletonRows leading="avatar" />}
      />
    </ScrollScreen>
  );
}
