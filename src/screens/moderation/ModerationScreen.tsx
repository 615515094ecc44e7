import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SettingsRow} from '../../components/SettingsRow';
import {SkeletonRows} from '../../components/SkeletonRows';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {useModerationQueueQuery} from '../../hooks/moderationQueries';
import {useContentContainerStyle} from '../../hooks/useContentContainerStyle';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import {ReportedItemCard} from './components/ReportedItemCard';

export function ModerationScreen() {
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const query = useModerationQueueQuery();
  const refreshState = useManualRefresh(query.refetch);
  const contentContainerStyle = useContentContainerStyle();
  const queue = query.data;

  return (
    <Screen background="gradient">
      <FlatList
        data={queue?.items}
        keyExtractor={item => item.id}
        renderItem={({item}) => <ReportedItemCard item={item} />}
        contentContainerStyle={contentContainerStyle}
        {...refreshState}
        ListHeaderComponent={
          <View className="gap-3">
            <ScreenHeader
              title={t('moderation.title')}
              subtitle={
                queue && t('moderation.subtitle', {count: queue.totalCount})
              }
              action={
                <Button
                  isSmall
                  variant="outline"
                  icon={Users}
                  label={t('moderation.openFeed')}
                  onPress={() => navigation.navigate('CoachFeed')}
                />
              }
            />
            <StaleDataBanner
              query={query}
              offlineMessage={t('moderation.offline')}
            />
          </View>
        }
        ListEmptyComponent={
          queue ? (
            <Card>
              <EmptyState
                scene="emptyInbox"
                title={t('moderation.emptyTitle')}
                message={t('moderation.emptyMessage')}
              />
            </Card>
          ) : (
            <QueryFallback
              query={query}
              errorTitle={t('moderation.errorTitle')}
              skeleton={<SkeletonRows leading="avatar" />}
            />
          )
        }
        ListFooterComponent={
          <SettingsRow
            icon={Ban}
            label={t('suspended.title')}
            onPress={() => navigation.navigate('SuspendedMembers')}
          />
        }
      />
    </Screen>
  );
}
