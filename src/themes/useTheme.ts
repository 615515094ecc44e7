import {createContext, useContext} from 'react';
import {type Colors, palettes} from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The app's text size multiplied by the system font scale, at most 2. */
  textScale: number;
  /** From "large": side-by-side controls stack, and grids become lists. */
  isLargeText: boolean;
  /** From "extra large": rows drop their thumbnails. */
  isExtraLargeText: boolean;
  /** From 1.6, which needs the system font scale too: decoration gives way to text. */
  isLargestText: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: palettes.blue.light,
  isDark: false,
  textScale: 1,
  isLargeText: false,
  isExtraLargeText: false,
  isLargestText: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
