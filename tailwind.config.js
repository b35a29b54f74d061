const plugin = require('tailwindcss/plugin');

const { COLORS, FONT_FAMILIES, FONT_SIZES, RADII } = require('./src/theme/tokens.ts');

function mapValues(object, getValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, getValue(value, key)]));
}

/** Emits RGB channels instead of hex values, so that opacity suffixes such as `bg-text/10` work. */
function createColorVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hex]) => [
      `--color-${name}`,
      hex
        .match(/\w\w/g)
        .map((channel) => parseInt(channel, 16))
        .join(' '),
    ]),
  );
}

module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(COLORS.light, (_hex, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
    },
    fontSize: mapValues(FONT_SIZES, ({ fontSize, lineHeight }) => [`${fontSize}px`, `${lineHeight}px`]),
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': createColorVariables(COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(COLORS.dark) },
      });
    }),
  ],
};
