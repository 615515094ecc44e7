import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AdaptiveRow} from '../AdaptiveRow';
import {Card} from '../Card';
import {ChoiceButton} from '../ChoiceButton';
import {NoticeBanner} from '../NoticeBanner';
import {Text} from '../Text';
import type {StepProps} from './StepProps';

export function HeartQuestion({
  answers: {medicalClearance},
  onChange,
}: StepProps) {
  const {t} = useTranslation('onboarding');
  useAnnouncement(t('heart.question'));
  return (
    <Card outlineColor="primary" className="gap-3">
      <Text variant="subheading">{t('heart.question')}</Text>
      <View role="radiogroup" aria-label={t('heart.question')}>
        <AdaptiveRow>
          <ChoiceButton
            label={t('heart.yes')}
            isSelected={medicalClearance === true}
            onPress={() => onChange({medicalClearance: true})}
          />
          <ChoiceButton
            label={t('heart.no')}
            isSelected={medicalClearance === false}
            onPress={() => onChange({medicalClearance: false})}
          />
        </AdaptiveRow>
      </View>
      {medicalClearance === false && (
        <NoticeBanner tone="warning" message={t('heart.notCleared')} />
      )}
    </Card>
  );
}
