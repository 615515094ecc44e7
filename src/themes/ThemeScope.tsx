import {vars} from 'nativewind';
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useMemo,
} from 'react';
import {useColorScheme, useWindowDimensions, View} from 'react-native';
import {useAppSelector} from '../store/store';
import {convertToKebabCase, palettes} from './colors';
import {MAX_TEXT_SCALE, TEXT_SCALE_FACTORS} from './typography';
import {ThemeContext} from './useTheme';

/** Replaces the system font scale for the tree below it. */
export const FontScaleContext = createContext<number | null>(null);

interface ThemeScopeProps {
  /** Overrides the user's appearance setting. */
  isDark?: boolean;
}

/** Provides the theme as a context, and as the CSS variables behind the colour classes. */
export function ThemeScope({
  isDark: isDarkOverride,
  children,
}: PropsWithChildren<ThemeScopeProps>) {
  const preferences = useAppSelector(state => state.preferences);
  const systemAppearance = useColorScheme();
  const {fontScale: systemFontScale} = useWindowDimensions();
  const fontScale = useContext(FontScaleContext) ?? systemFontScale;

  const appearance =
    preferences.appearance === 'system'
      ? systemAppearance
      : preferences.appearance;
  const isDark = isDarkOverride ?? appearance === 'dark';
  const colors = palettes[preferences.themeName][isDark ? 'dark' : 'light'];
  const textScale = Math.min(
    TEXT_SCALE_FACTORS[preferences.textScale] * Math.max(fontScale, 1),
    MAX_TEXT_SCALE,
  );

  const theme = useMemo(
    () => ({
      colors,
      isDark,
      textScale,
      isLargeText: textScale > 1.05,
      isExtraLargeText: textScale > 1.25,
      isLargestText: textScale >= 1.6,
    }),
    [colors, isDark, textScale],
  );
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([name, value]) => [
            `--${convertToKebabCase(name)}`,
            value,
          ]),
        ),
      ),
    [colors],
  );

  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
