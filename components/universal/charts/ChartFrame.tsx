import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import { FONTS } from '@/lib/design/tokens';

interface Props {
  /** The chart in words, for screen readers. */
  label: string;
  height: number;
  children(width: number): ReactNode;
}

export function ChartFrame({ label, height, children }: Props) {
  const [width, setWidth] = useState(280);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Svg width={width} height={height}>
        {children(width)}
      </Svg>
    </View>
  );
}

export function ChartLabel(props: TextProps) {
  return <SvgText fontFamily={FONTS[500]} fontSize={11} fill={usePalette().mutedText} {...props} />;
}
