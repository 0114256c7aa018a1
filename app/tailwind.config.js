const { colors, corners } = require('./src/theme/tokens.json');

module.exports = {
  content: ['./App.tsx', './src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: Object.fromEntries(Object.entries(corners).map(([name, size]) => [name, `${size}px`])) },
  },
};
