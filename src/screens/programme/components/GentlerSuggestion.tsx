import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {useGentlerAlternativeQuery} from '../../../hooks/programmeQueries';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {formatDuration, joinDetails} from '../../../utils/format';
import {SwapButton} from './SwapButton';

export interface GentlerSuggestionProps {
  contentId: string;
  /** The row that the suggestion can replace. Without one, it can only be opened. */
  plannedSessionId?: string;
}

export function GentlerSuggestion({
  contentId,
  plannedSessionId,
}: GentlerSuggestionProps) {
  const {t} = useTranslation(['programme', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useGentlerAlternativeQuery(contentId, plannedSessionId);
  const alternative = query.data;

  function openDailyRoutine(): void {
    navigation.navigate(
      'Tabs',
      {
        screen: 'Spaces',
        params: {
          screen: 'Space',
          params: {spaceId: 'daily-routine'},
          initial: false,
        },
      },
      {pop: true},
    );
  }

  if (!isOnline) {
    return <Text>{t('feeling.offline')}</Text>;
  }
  if (query.isError) {
    return (
      <>
        <Text>{t('feeling.searchError')}</Text>
        <Button
          isSmall
          variant="outline"
          label={t('common:actions.retry')}
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      </>
    );
  }
  if (alternative === undefined) {
    return <Text>{t('feeling.searching')}</Text>;
  }
  if (alternative === null) {
    return (
      <>
        <Text>{t('feeling.noAlternative')}</Text>
        <Button
          isSmall
          variant="outline"
          label={t('feeling.openRoutine')}
          onPress={openDailyRoutine}
        />
      </>
    );
  }
  const {id, title, durationSec, posture, level} = alternative;
  return (
    <>
      <View>
        <Text variant="label">{t('feeling.suggestion')}</Text>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="label" color="textSecondary">
          {joinDetails(
            formatDuration(durationSec ?? 0),
            posture && t(`common:postures.${posture}`),
            t(`common:levels.${level}`),
          )}
        </Text>
      </View>
      {plannedSessionId ? (
        <SwapButton
          plannedSessionId={plannedSessionId}
          replacement={alternative}
        />
      ) : (
        <Button
          isSmall
          variant="outline"
          label={t('feeling.open')}
          accessibilityLabel={t('feeling.openLabel', {title})}
          onPress={() => navigation.navigate('SessionDetail', {contentId: id})}
        />
      )}
    </>
  );
}
