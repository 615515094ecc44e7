const sharedColors = {
  light: {
    textPrimary: '#14213D',
    textSecondary: '#3A4763',
    onPrimary: '#FFFFFF',
    borderStrong: '#6F7C94',
    success: '#0A5A37',
    successSoft: '#DDF5E7',
    warning: '#6B3F00',
    warningSoft: '#FFF1CF',
    danger: '#96121E',
    dangerSoft: '#FDE9E8',
    onDanger: '#FFFFFF',
    highlight: '#FFD66B',
    onHighlight: '#14213D',
    inverse: '#14213D',
    onInverse: '#FFFFFF',
  },
  dark: {
    textPrimary: '#F4F7FC',
    textSecondary: '#CBD4E3',
    onPrimary: '#0A1426',
    borderStrong: '#8C99B0',
    success: '#8FE5B7',
    successSoft: '#123A2A',
    warning: '#FFD98A',
    warningSoft: '#40300C',
    danger: '#FFB8B3',
    dangerSoft: '#4A1A1E',
    onDanger: '#0A1426',
    highlight: '#FFD66B',
    onHighlight: '#14213D',
    inverse: '#E6ECF5',
    onInverse: '#14213D',
  },
};

export const palettes = {
  blue: {
    light: {
      ...sharedColors.light,
      primary: '#094DA8',
      primaryPressed: '#073B82',
      primarySoft: '#E8F2FE',
      chartMuted: '#5B93D9',
      background: '#F0F6FB',
      surface: '#FFFFFF',
      surfaceMuted: '#EDF2F8',
      border: '#D9E2EE',
      gradient1: '#B4F0E9',
      gradient2: '#9AD7FF',
      gradient3: '#D2F5F3',
      gradient4: '#DFEFFB',
    },
    dark: {
      ...sharedColors.dark,
      primary: '#9BCDFF',
      primaryPressed: '#C2E0FF',
      primarySoft: '#193559',
      chartMuted: '#5586BD',
      background: '#0B1423',
      surface: '#172338',
      surfaceMuted: '#222F47',
      border: '#31405A',
      gradient1: '#0C4A52',
      gradient2: '#0D3C6B',
      gradient3: '#0C1A2E',
      gradient4: '#0B1423',
    },
  },
  purple: {
    light: {
      ...sharedColors.light,
      primary: '#5B25B5',
      primaryPressed: '#471B91',
      primarySoft: '#F2EBFD',
      chartMuted: '#9D7BD9',
      background: '#F6F3FB',
      surface: '#FFFFFF',
      surfaceMuted: '#F2EFF8',
      border: '#E2DBEE',
      gradient1: '#F3DAEE',
      gradient2: '#D5B9F7',
      gradient3: '#F8E6F6',
      gradient4: '#EAE2F7',
    },
    dark: {
      ...sharedColors.dark,
      primary: '#D5BAFF',
      primaryPressed: '#E5D4FF',
      primarySoft: '#372759',
      chartMuted: '#8B70BD',
      background: '#140F21',
      surface: '#211A34',
      surfaceMuted: '#2E2744',
      border: '#403758',
      gradient1: '#55284F',
      gradient2: '#3B2470',
      gradient3: '#1A132B',
      gradient4: '#140F21',
    },
  },
  green: {
    light: {
      ...sharedColors.light,
      primary: '#0A5C33',
      primaryPressed: '#074627',
      primarySoft: '#E4F6EA',
      chartMuted: '#45A06E',
      background: '#F1F8F3',
      surface: '#FFFFFF',
      surfaceMuted: '#EDF4EF',
      border: '#D6E5DB',
      gradient1: '#E5F7C2',
      gradient2: '#A2EBBA',
      gradient3: '#E9F9D8',
      gradient4: '#DBF1E4',
    },
    dark: {
      ...sharedColors.dark,
      primary: '#93E3B0',
      primaryPressed: '#BDF0CF',
      primarySoft: '#163D29',
      chartMuted: '#4C9468',
      background: '#0B1711',
      surface: '#15261D',
      surfaceMuted: '#20332A',
      border: '#30473B',
      gradient1: '#364A1A',
      gradient2: '#11492C',
      gradient3: '#0E1F16',
      gradient4: '#0B1711',
    },
  },
  red: {
    light: {
      ...sharedColors.light,
      primary: '#9C1530',
      primaryPressed: '#7C0F25',
      primarySoft: '#FEECEE',
      chartMuted: '#D9707F',
      background: '#FBF4F3',
      surface: '#FFFFFF',
      surfaceMuted: '#F8F0EF',
      border: '#EDDCDB',
      gradient1: '#FBE3C6',
      gradient2: '#FBB9B9',
      gradient3: '#FCEBD8',
      gradient4: '#F8E2E4',
    },
    dark: {
      ...sharedColors.dark,
      primary: '#FFB8BE',
      primaryPressed: '#FFD6D9',
      primarySoft: '#4D2129',
      chartMuted: '#B96973',
      background: '#1A0F11',
      surface: '#2A1A1D',
      surfaceMuted: '#39272A',
      border: '#4F383C',
      gradient1: '#5C3316',
      gradient2: '#661C25',
      gradient3: '#241316',
      gradient4: '#1A0F11',
    },
  },
};

export type ThemeName = keyof typeof palettes;
export type Colors = typeof palettes.blue.light;
export type ColorName = keyof Colors;

/** Fills of avatars and tool icons. `onHighlight` is legible on each of them. */
const accentFills = ['#FFD9B8', '#FFE9A8', '#C9F0DF', '#CDEBFF', '#E9DEFF'];

/** The same `name` always gets the same fill. */
export function getAccentFill(name: string): string {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return accentFills[checksum % accentFills.length];
}

export const scrimColors = {light: '#14213D80', dark: '#000000A6'};

export const shadows = {
  card: '0 4px 14px #14213D12',
  raised: '0 2px 8px #14213D1F',
  floating: '0 6px 22px #14213D33',
  footer: '0 -4px 16px #14213D17',
};

/** `primarySoft` is `primary-soft` in class names and CSS variables. */
export function convertToKebabCase(colorName: string): string {
  return colorName.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}
