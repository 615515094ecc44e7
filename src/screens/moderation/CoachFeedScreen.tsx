import {useTranslation} from 'react-i18next';
import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';
import {Feed} from '../community/components/Feed';

export function CoachFeedScreen() {
  const {t} = useTranslation('community');
  return (
    <Screen>
      <NavigationHeader title={t('feed.title')} />
      <Feed />
    </Screen>
  );
}
