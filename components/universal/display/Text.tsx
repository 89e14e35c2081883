import { Platform, Text as NativeText, type TextProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { FONTS, type Tone } from '@/lib/design/tokens';

const LINE_HEIGHTS = { 12: 16, 14: 20, 16: 24, 18: 26, 20: 28, 24: 32, 30: 36 } as const;

interface Props extends TextProps {
  size?: keyof typeof LINE_HEIGHTS;
  weight?: keyof typeof FONTS;
  tone?: Tone;
  /** Digits of one width, so that a live number does not jitter. */
  tabular?: boolean;
}

export function Text({
  size = 16,
  weight = 400,
  tone = 'foreground',
  tabular,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        {
          color: palette[tone],
          fontFamily: FONTS[weight],
          fontSize: size,
          lineHeight: LINE_HEIGHTS[size],
        },
        // On Android a weight would swap the loaded font for the system's.
        Platform.OS === 'web' && { fontWeight: weight },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

export const Hint = (props: Props) => <Text size={14} tone="mutedText" {...props} />;
