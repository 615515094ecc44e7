import {useTranslation} from 'react-i18next';
import {Feed} from '../../components/community/Feed';
import {EmptyState} from '../../components/EmptyState';
import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';

export function CoachFeedScreen() {
  const {t} = useTranslation('community');
  return (
    <Screen>
      <NavigationHeader title={t('feed.title')} />
      <Feed
        emptyState={
          <EmptyState
            scene="emptyCommunity"
            title={t('feed.coachEmptyTitle')}
            message={t('feed.coachEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}
