import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceButton} from '../../../components/ChoiceButton';
import {ScrollViewRefContext} from '../../../components/ScrollIntoView';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import {DetailSection} from './DetailSection';
import {
  GentlerSuggestion,
  type GentlerSuggestionProps,
} from './GentlerSuggestion';

const FEELINGS = ['good', 'tired', 'sore'] as const;

export function FeelingCheck(suggestionProps: GentlerSuggestionProps) {
  const {t} = useTranslation('programme');
  const {isLargeText} = useTheme();
  const scrollViewRef = useContext(ScrollViewRefContext);
  const [feeling, setFeeling] = useState<(typeof FEELINGS)[number]>();
  return (
    <DetailSection title={t('feeling.title')}>
      <View
        role="radiogroup"
        aria-label={t('feeling.title')}
        className={`gap-2 ${isLargeText ? '' : 'flex-row'}`}>
        {FEELINGS.map(option => (
          <ChoiceButton
            key={option}
            isPill
            label={t(`feeling.options.${option}`)}
            isSelected={option === feeling}
            onPress={() => setFeeling(option)}
            className="grow"
          />
        ))}
      </View>
      {feeling && (
        <View
          aria-live="polite"
          onLayout={() => scrollViewRef?.current?.scrollToEnd()}
          className="gap-2 rounded-field bg-primary-soft px-4 py-3">
          {feeling === 'good' ? (
            <Text>{t('feeling.good')}</Text>
          ) : (
            <GentlerSuggestion {...suggestionProps} />
          )}
        </View>
      )}
    </DetailSection>
  );
}
