import { createRequire } from 'node:module';

import type { Config } from 'tailwindcss';

import { PALETTES, RADII } from './src/constants/tokens';

// nativewind/preset ships an empty declaration file, which TypeScript refuses to import.
const nativewindPreset = createRequire(__filename)('nativewind/preset') as Config;

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    // `ThemeScope` gives these variables their light or dark values.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
} satisfies Config;
