// shadcn's slate. Each tone is the shade that keeps text at 4.5:1 on the page and on its own tint.
const light = {
  background: '#ffffff',
  foreground: '#020817',
  primary: '#0f172a',
  onPrimary: '#f8fafc',
  muted: '#f1f5f9',
  mutedText: '#475569',
  border: '#e2e8f0',
  control: '#7c8ba1',
  focus: '#2563eb',
  scrim: '#02081799',
  danger: '#dc2626',
  onDanger: '#ffffff',
  critical: '#b91c1c',
  moderate: '#a84d08',
  info: '#1d4ed8',
  unknown: '#4b5563',
  success: '#147538',
  violet: '#7e22ce',
};

const dark: Palette = {
  ...light,
  background: '#020817',
  foreground: '#f8fafc',
  primary: '#f8fafc',
  onPrimary: '#0f172a',
  muted: '#1e293b',
  mutedText: '#94a3b8',
  border: '#1e293b',
  control: '#64748b',
  focus: '#60a5fa',
  scrim: '#000000b3',
  critical: '#f87171',
  moderate: '#f59e0b',
  info: '#60a5fa',
  unknown: '#9ca3af',
  success: '#23c45e',
  violet: '#c084fc',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

export const PALETTES = { light, dark };

/** A tone at 6 % for fills, and at 19 % for their borders. */
export const tint = (color: string) => `${color}0f`;
export const tintEdge = (color: string) => `${color}30`;

export const FONTS = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
} as const;
