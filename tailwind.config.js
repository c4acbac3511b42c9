const path = require('node:path');

const { OPACITIES, PALETTES, RADII } = require('./src/theme/tokens.ts');

/** Converts a token table to a Tailwind scale: `surfaceRaised` becomes `surface-raised`. */
function createScale(tokens, formatValue) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
      formatValue({ name, value }),
    ]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the watch and dev roots load this file from their own directories.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: createScale(PALETTES.dark, ({ name }) => `var(--color-${name})`),
      borderRadius: createScale(RADII, ({ value }) => `${value}px`),
      opacity: createScale(OPACITIES, ({ value }) => String(value)),
    },
  },
};
