const palette = require('./src/theme/palette.json');

const projectRoot = __dirname.replaceAll('\\', '/');
const colorNames = Object.keys(palette.light);

function buildColorVariables(colors) {
  return Object.fromEntries(colorNames.map((name) => [`--color-${name}`, colors[name]]));
}

module.exports = {
  content: [`${projectRoot}/App.tsx`, `${projectRoot}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
    },
    // Tailwind's own size names, because tailwind-merge reads any other name as a color.
    fontSize: {
      xs: ['13px', '20px'],
      sm: ['15px', '22px'],
      base: ['16px', '24px'],
      xl: ['20px', '30px'],
      '3xl': ['28px', '38px'],
      '4xl': ['34px', '42px'],
    },
    fontFamily: {
      sans: ['IBMPlexSansArabic_400Regular'],
      'sans-medium': ['IBMPlexSansArabic_500Medium'],
      'sans-semibold': ['IBMPlexSansArabic_600SemiBold'],
      'sans-bold': ['IBMPlexSansArabic_700Bold'],
    },
    extend: {
      borderRadius: { field: '15px', button: '17px', card: '18px', sheet: '28px' },
      spacing: { touch: '44px', field: '52px', button: '54px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildColorVariables(palette.light),
        '.dark:root': buildColorVariables(palette.dark),
      }),
  ],
};
