import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {NoticeBanner} from '../../components/NoticeBanner';
import {QueryFallback} from '../../components/QueryFallback';
import {SceneImage} from '../../components/SceneImage';
import {ScrollScreen} from '../../components/ScrollScreen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {Text} from '../../components/Text';
import {useProgrammeQuery} from '../../hooks/programmeQueries';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {userUpdated} from '../../store/authSessionSlice';
import {onboardingDraftCleared} from '../../store/onboardingDraftSlice';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {useTheme} from '../../themes/useTheme';
import {formatConditions} from '../../utils/contentDetails';
import {getFirstName} from '../../utils/text';
import {FirstWeekList} from './components/FirstWeekList';

export function FirstWeekScreen({navigation}: RootScreenProps<'FirstWeek'>) {
  const {t} = useTranslation('onboarding');
  const dispatch = useAppDispatch();
  const {displayName} = useCurrentUser();
  const conditions = useAppSelector(state => state.onboardingDraft.conditions);
  const programmeQuery = useProgrammeQuery();
  const programme = programmeQuery.data;
  const isOnline = useIsOnline();
  const {isExtraLargeText} = useTheme();
  const isUnavailable = !programme && (programmeQuery.isError || !isOnline);
  const sessions = programme?.sessions ?? [];
  const conditionNames = formatConditions(
    conditions.filter(condition => condition !== 'none'),
  );

  function getTitle(): string {
    if (sessions.length > 0) {
      return t('firstWeek.title');
    }
    return t(
      programme || isUnavailable
        ? 'firstWeek.savedTitle'
        : 'firstWeek.planningTitle',
    );
  }

  function finishOnboarding() {
    dispatch(userUpdated({hasProfile: true}));
    dispatch(onboardingDraftCleared());
  }

  const changeAnswersButton = (
    <Button
      variant="text"
      label={t('firstWeek.changeAnswers')}
      onPress={navigation.popToTop}
    />
  );

  return (
    <ScrollScreen
      background="gradient"
      footer={
        <>
          <Button label={t('firstWeek.goHome')} onPress={finishOnboarding} />
          {!isExtraLargeText && changeAnswersButton}
        </>
      }>
      {!isUnavailable && !isExtraLargeText && (
        <SceneImage scene="coach" height={140} />
      )}
      <View className="gap-1.5">
        <ScreenTitle variant="title" className="text-center">
          {getTitle()}
        </ScreenTitle>
        {sessions.length > 0 && (
          <Text className="px-4 text-center">
            {t(
              conditionNames
                ? 'firstWeek.summaryWithConditions'
                : 'firstWeek.summary',
              {
                count: sessions.length,
                name: getFirstName(displayName),
                conditions: conditionNames,
              },
            )}
          </Text>
        )}
      </View>
      {programme?.care.doctorFirstReason && (
        <NoticeBanner tone="warning" message={t('heart.notCleared')} />
      )}
      {sessions.length > 0 && <FirstWeekList sessions={sessions} />}
      {programme && sessions.length < programme.targetCount && (
        <NoticeBanner message={t('firstWeek.shortWeek')} />
      )}
      {!programme && (
        <QueryFallback
          query={programmeQuery}
          errorTitle={t('firstWeek.loadError')}
        />
      )}
      {isExtraLargeText && changeAnswersButton}
    </ScrollScreen>
  );
}
