import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { PALETTES, type Palette } from './lib/design/tokens';

const variablesOf = (palette: Palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));

export default {
  content: ['./app/**/*.tsx', './components/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its types declare no module
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    extend: { maxWidth: { phone: '480px' } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
