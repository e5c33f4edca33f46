const { TOKENS } = require('./lib/appearance/themes');

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      scrim: '#000000a6',
      ...Object.fromEntries(TOKENS.map((token) => [token, `var(--${token})`])),
    },
    borderRadius: { none: '0', sm: '2px', DEFAULT: '4px', md: '6px', full: '9999px' },
  },
};
