import Sprout from 'lucide-react-native/icons/sprout';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../themes/useTheme';
import {getTextStyle} from '../../themes/typography';
import {removeNonDigits} from '../../utils/accountRules';
import {MAX_AGE} from '../../utils/questionnaire';
import {Card} from '../Card';
import {NoticeBanner} from '../NoticeBanner';
import {SceneImage} from '../SceneImage';
import {TextField} from '../TextField';
import type {StepProps} from './StepProps';

export function AgeStep({answers, onChange}: StepProps) {
  const {t} = useTranslation('onboarding');
  const {textScale} = useTheme();
  const {fontFamily, fontSize} = getTextStyle('title', textScale);
  return (
    <>
      <Card>
        <TextField
          label={t('age.label')}
          value={answers.age}
          onChangeText={text => onChange({age: removeNonDigits(text)})}
          inputMode="numeric"
          maxLength={String(MAX_AGE).length}
          returnKeyType="done"
          style={{fontFamily, fontSize}}
        />
      </Card>
      <NoticeBanner
        icon={Sprout}
        title={t('age.noteTitle')}
        message={t('age.note')}
      />
      <SceneImage scene="welcome" height={190} />
    </>
  );
}
