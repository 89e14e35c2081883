import { View, type ViewProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { classes } from '@/lib/design/classes';
import { tint, tintEdge, type Tone } from '@/lib/design/tokens';

/** A box filled and edged with a faint shade of a tone. */
export function Tinted({ tone, className, ...rest }: ViewProps & { tone: Tone }) {
  const color = usePalette()[tone];
  const style = { backgroundColor: tint(color), borderColor: tintEdge(color) };
  return <View {...rest} className={classes('border', className)} style={style} />;
}
