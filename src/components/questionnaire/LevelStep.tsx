import Armchair from 'lucide-react-native/icons/armchair';
import {useTranslation} from 'react-i18next';
import {LEVELS} from '../../utils/content';
import {NoticeBanner} from '../NoticeBanner';
import {RadioGroup} from '../RadioGroup';
import type {StepProps} from './StepProps';

export function LevelStep({answers, onChange}: StepProps) {
  const {t} = useTranslation(['onboarding', 'common']);
  return (
    <>
      <RadioGroup
        accessibilityLabel={t('level.title')}
        options={LEVELS.map(level => ({
          value: level,
          label: t(`common:levels.${level}`),
          description: t(`level.${level}`),
        }))}
        value={answers.level}
        onChange={level => onChange({level})}
      />
      <NoticeBanner
        icon={Armchair}
        title={t('level.noteTitle')}
        message={t('level.note')}
      />
    </>
  );
}
