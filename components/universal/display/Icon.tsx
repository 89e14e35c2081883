import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { usePalette } from '@/hooks/usePalette';
import type { IconName } from '@/lib/design/meanings';
import type { Tone } from '@/lib/design/tokens';

/** Decoration: the word beside it, or its button's label, carries the meaning. */
export function Icon({
  name,
  size = 20,
  tone = 'foreground',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}) {
  return <MaterialIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
