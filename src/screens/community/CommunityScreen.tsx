import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Feed} from '../../components/community/Feed';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {usePostingStatusQuery} from '../../hooks/communityQueries';

export function CommunityScreen() {
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const canPost = !usePostingStatusQuery().data?.isSuspended;

  function renderComposeButton(label: string) {
    return (
      canPost && (
        <Button
          icon={Pencil}
          label={label}
          onPress={() => navigation.navigate('NewPost')}
        />
      )
    );
  }

  return (
    <Screen background="gradient">
      <Feed
        header={
          <ScreenHeader
            title={t('feed.title')}
            subtitle={t('feed.subtitle')}
            action={renderComposeButton(t('feed.newPost'))}
          />
        }
        emptyState={
          <EmptyState
            scene="emptyCommunity"
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}>
            {renderComposeButton(t('feed.emptyAction'))}
          </EmptyState>
        }
      />
    </Screen>
  );
}
