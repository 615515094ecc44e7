import {useTranslation} from 'react-i18next';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Guidelines} from './components/Guidelines';

export function GuidelinesScreen() {
  const {t} = useTranslation('community');
  return (
    <ScrollScreen header={<NavigationHeader title={t('guidelines.title')} />}>
      <Guidelines />
    </ScrollScreen>
  );
}
