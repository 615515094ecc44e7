import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SessionLogInput} from '../../api/sessionLogs';
import {Button} from '../../components/Button';
import {ScrollIntoView} from '../../components/ScrollIntoView';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSubmitRatingDraft} from '../../hooks/useRatingDraft';
import type {RootScreenProps} from '../../navigation/types';
import {ratingDraftChanged} from '../../store/ratingDraftSlice';
import {useAppDispatch} from '../../store/store';
import {MIN_FLAGGED_PAIN, MIN_MODERATE_PAIN} from '../../utils/pain';
import {showToast} from '../../utils/toast';
import {EffortScale} from './components/EffortScale';
import {PainAreaPicker} from './components/PainAreaPicker';
import {PainNotice} from './components/PainNotice';
import {PainScale} from './components/PainScale';
import {RatingHeader} from './components/RatingHeader';
import {WellDoneMessage} from './components/WellDoneMessage';

type Rating = Pick<SessionLogInput, 'effort' | 'pain' | 'painArea'>;

function needsPainArea({pain}: Rating): boolean {
  return (pain ?? 0) >= MIN_MODERATE_PAIN;
}

/** Every way of leaving saves the answers, so that a pain rating always reaches the coach. */
export function SessionRatingScreen({
  navigation,
  route,
}: RootScreenProps<'SessionRating'>) {
  const {log} = route.params;
  const {t} = useTranslation('player', {keyPrefix: 'rating'});
  const isOnline = useIsOnline();
  const dispatch = useAppDispatch();
  const submitDraft = useSubmitRatingDraft();
  const [rating, setRating] = useState<Rating>({});

  const {effort, pain, painArea} = rating;
  const hasAnswer = effort !== undefined || pain !== undefined;
  const asksForArea = needsPainArea(rating);
  const raisesFlag = (pain ?? 0) >= MIN_FLAGGED_PAIN;

  function updateRating(changes: Rating): void {
    const newRating = {...rating, ...changes};
    if (!needsPainArea(newRating)) {
      delete newRating.painArea;
    }
    setRating(newRating);
    dispatch(ratingDraftChanged({...log, ...newRating}));
  }

  useEffect(() => {
    if (hasAnswer) {
      return navigation.addListener('beforeRemove', () => {
        submitDraft();
        const flagMessage = t(
          isOnline ? 'savedWithFlag' : 'savedWithFlagOffline',
        );
        showToast(raisesFlag ? flagMessage : t('saved'));
      });
    }
  }, [hasAnswer, isOnline, navigation, raisesFlag, submitDraft, t]);

  return (
    <ScrollScreen
      footer={
        hasAnswer ? (
          <Button
            label={t(raisesFlag ? 'saveAndTellCoach' : 'save')}
            onPress={navigation.popToTop}
          />
        ) : (
          <Button
            variant="soft"
            label={t('skip')}
            onPress={navigation.popToTop}
          />
        )
      }>
      <RatingHeader log={log} onClose={navigation.popToTop} />
      {!log.stoppedEarly && (
        <EffortScale
          effort={effort}
          onChange={value => updateRating({effort: value})}
        />
      )}
      <PainScale
        title={t(log.stoppedEarly ? 'pain.stoppedTitle' : 'pain.title')}
        pain={pain}
        onChange={value => updateRating({pain: value})}
      />
      {asksForArea && (
        <ScrollIntoView>
          {raisesFlag && <PainNotice />}
          <PainAreaPicker
            painArea={painArea}
            onChange={value => updateRating({painArea: value})}
          />
        </ScrollIntoView>
      )}
      {!asksForArea && !log.stoppedEarly && (
        <WellDoneMessage contentId={log.contentId} />
      )}
    </ScrollScreen>
  );
}
