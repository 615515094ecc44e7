import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Button} from '../../../components/Button';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';

interface FeedFooterProps {
  hasNextPage: boolean;
  hasFailed: boolean;
  onRetry(): void;
}

export function FeedFooter({hasNextPage, hasFailed, onRetry}: FeedFooterProps) {
  const {t} = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const {colors} = useTheme();
  if (hasFailed) {
    return (
      <NoticeBanner tone="warning" message={t('feed.olderFailed')}>
        <Button isSmall label={t('common:actions.retry')} onPress={onRetry} />
      </NoticeBanner>
    );
  }
  return (
    <View className="items-center gap-1 pt-2">
      {hasNextPage && <ActivityIndicator aria-hidden color={colors.primary} />}
      <Text variant="label" weight="medium" className="text-center">
        {t(hasNextPage ? 'feed.loadingOlder' : 'feed.end')}
      </Text>
      {!hasNextPage && (
        <Button
          isSmall
          variant="text"
          label={t('guidelines.title')}
          onPress={() => navigation.navigate('CommunityGuidelines')}
        />
      )}
    </View>
  );
}
