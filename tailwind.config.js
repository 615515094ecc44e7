const {convertToKebabCase, palettes} = require('./src/themes/colors');

const colorNames = Object.keys(palettes.blue.light).map(convertToKebabCase);

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets the variables.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map(name => [name, `var(--${name})`])),
    },
    borderRadius: {
      sm: '4px',
      checkbox: '8px',
      thumbnail: '12px',
      scale: '14px',
      field: '16px',
      row: '18px',
      card: '20px',
      sheet: '24px',
      hero: '32px',
      full: '999px',
    },
  },
};
