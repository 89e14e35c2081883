import type { Tone } from '@/lib/design/tokens';
import { Text } from './Text';
import { Tinted } from './Tinted';

export function StatTile({ label, value, tone }: { label: string; value: string; tone: Tone }) {
  return (
    <Tinted tone={tone} className="flex-1 rounded-xl px-3 py-2">
      <Text size={24} weight={700} tone={tone} tabular>
        {value}
      </Text>
      <Text size={12} weight={500} tone="mutedText">
        {label}
      </Text>
    </Tinted>
  );
}
