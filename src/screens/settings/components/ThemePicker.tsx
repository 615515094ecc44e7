import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {palettes, type ThemeName} from '../../../themes/colors';
import {useTheme} from '../../../themes/useTheme';

const THEME_NAMES = Object.keys(palettes) as ThemeName[];

interface ThemePickerProps {
  value: ThemeName;
  onChange(themeName: ThemeName): void;
}

export function ThemePicker({value, onChange}: ThemePickerProps) {
  const {t} = useTranslation('settings');
  const {isDark, isExtraLargeText} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('themes.title')}
      className="flex-row flex-wrap">
      {THEME_NAMES.map(themeName => {
        const palette = palettes[themeName][isDark ? 'dark' : 'light'];
        const isSelected = themeName === value;
        return (
          <Pressable
            key={themeName}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(themeName)}
            className={`items-center gap-1 rounded-field py-1.5 active:bg-surface-muted ${isExtraLargeText ? 'w-1/2' : 'w-1/4'}`}>
            <View
              className="h-12 w-12 items-center justify-center rounded-full border-4"
              style={{
                backgroundColor: palette.primary,
                borderColor: palette.gradient2,
              }}>
              {isSelected && (
                <Icon icon={Check} color="onPrimary" strokeWidth={2.6} />
              )}
            </View>
            <Text variant="label" weight={isSelected ? 'semibold' : 'regular'}>
              {t(`themes.${themeName}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
