import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import type { MapMarker } from './scene';

export const MARKER_SIZE = 44;
const CENTRE = { cx: MARKER_SIZE / 2, cy: MARKER_SIZE / 2 };

/** One drawing for every kind of map. */
export function MarkerShape({ label, tone, shape, headingDeg = null }: Omit<MapMarker, 'key'>) {
  const { [tone]: color, background } = usePalette();
  const dot = shape === 'dot';
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ transform: [{ rotate: `${headingDeg ?? 0}deg` }] }}
    >
      <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
        {!dot && <Circle {...CENTRE} r={21} fill={color} fillOpacity={0.2} />}
        <Circle {...CENTRE} r={dot ? 7 : 14} fill={color} stroke={background} strokeWidth={2} />
        {headingDeg !== null && <Path d="M22 13l6.5 16-6.5-3.5-6.5 3.5z" fill={background} />}
        {headingDeg === null && !dot && <Circle {...CENTRE} r={4} fill={background} />}
      </Svg>
    </View>
  );
}
