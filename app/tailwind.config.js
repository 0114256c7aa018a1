const { colors, corners, type } = require('./src/theme/tokens.json');

const mapped = (tokens, valueOf) =>
  Object.fromEntries(Object.entries(tokens).map(([name, size]) => [name, valueOf(name, size)]));
/** None is in use, and for them a browser would give every element some fifty variables. */
const WITH_VARIABLES = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

module.exports = {
  content: ['./App.tsx', './src/**/*.tsx'],
  // Text.web.tsx puts these names together from its props.
  safelist: Object.keys({ ...type, ...colors }).map((name) => `text-${name}`),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(WITH_VARIABLES.map((plugin) => [plugin, false])),
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: { sans: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif' },
    fontSize: mapped(type, (name) => [`var(--${name})`, `var(--${name}-line)`]),
    extend: { borderRadius: mapped(corners, (_name, size) => `${size}px`) },
  },
};
