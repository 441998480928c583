import { createRequire } from 'node:module';
import type { Config } from 'tailwindcss';

import { LIGHT_COLORS, RADII } from './constants/designTokens';

// The preset's declaration file is not a module, so an import statement fails to type-check.
const nativeWindPreset: Config = createRequire(__filename)('nativewind/preset');

export default {
  content: ['./app/**/*.tsx', './components/**/*.tsx'],
  presets: [nativeWindPreset],
  darkMode: 'class',
  theme: {
    extend: {
      // ThemeRoot sets these variables for the current color scheme.
      colors: Object.fromEntries(Object.keys(LIGHT_COLORS).map((name) => [name, `var(--${name})`])),
      borderRadius: Object.fromEntries(Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`])),
    },
  },
} satisfies Config;
