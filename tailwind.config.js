const path = require('node:path');

const { fontSize, radius, spacing, themes } = require('./src/shared/styles/tokens');

const LINE_HEIGHTS = {
  display: 36,
  title: 28,
  heading: 24,
  body: 24,
  label: 21,
  caption: 17,
  cell: 13,
};

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{js,jsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: mapValues(themes.light, (_, name) => `var(--color-${name})`),
      fontFamily: { regular: ['PretendardJP-Regular'], strong: ['PretendardJP-SemiBold'] },
      fontSize: mapValues(fontSize, (size, name) => [`${size}px`, `${LINE_HEIGHTS[name]}px`]),
      borderRadius: mapValues(radius, (value) => `${value}px`),
      spacing: mapValues(spacing, (value) => `${value}px`),
    },
  },
};
