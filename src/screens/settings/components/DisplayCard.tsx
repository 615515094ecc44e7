import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {useTextScaleChoice} from '../../../hooks/useTextScaleChoice';
import {
  type Preferences,
  preferencesChanged,
} from '../../../store/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../../store/store';
import {ThemePicker} from './ThemePicker';

const APPEARANCES: Preferences['appearance'][] = ['light', 'dark', 'system'];

export function DisplayCard() {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  const textScaleChoice = useTextScaleChoice();
  return (
    <Card className="gap-2.5 pb-2.5">
      <Text variant="bodyStrong">{t('textSize.title')}</Text>
      <SegmentedControl
        accessibilityLabel={t('textSize.title')}
        {...textScaleChoice}
      />
      <Text variant="bodyStrong" className="pt-1">
        {t('appearance.title')}
      </Text>
      <SegmentedControl
        accessibilityLabel={t('appearance.title')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`appearance.${value}`),
        }))}
        value={preferences.appearance}
        onChange={appearance => dispatch(preferencesChanged({appearance}))}
      />
      <ThemePicker
        value={preferences.themeName}
        onChange={themeName => dispatch(preferencesChanged({themeName}))}
      />
    </Card>
  );
}
