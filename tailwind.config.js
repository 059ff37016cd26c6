const palette = require('./theme/palette.json');

function toCssVariables(colors) {
  return Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--color-${name}`, hex]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './{components,contexts,navigation,screens,theme}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      // Each color is a variable, so one class serves light and dark.
      colors: Object.fromEntries(
        Object.keys(palette.light).map(name => [name, `var(--color-${name})`]),
      ),
      // Translucent gray outlines any paint on any background.
      borderColor: { swatch: '#80808066' },
      borderRadius: { small: '8px', medium: '14px', large: '20px' },
      spacing: { gutter: '20px', touch: '44px' },
      fontFamily: {
        display: ['Fraunces-Bold'],
        ui: ['PlusJakartaSans-Regular'],
        'ui-semibold': ['PlusJakartaSans-SemiBold'],
        'ui-bold': ['PlusJakartaSans-Bold'],
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toCssVariables(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(palette.dark) },
      }),
  ],
};
