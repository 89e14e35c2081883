import type { Meaning } from '@/lib/design/meanings';
import { Icon } from './Icon';
import { Text } from './Text';
import { Tinted } from './Tinted';

export function Badge({ tone, icon, label }: Meaning) {
  return (
    <Tinted tone={tone} className="flex-row items-center gap-1 self-start rounded-full px-2 py-0.5">
      <Icon name={icon} size={14} tone={tone} />
      <Text size={12} weight={600} tone={tone}>
        {label}
      </Text>
    </Tinted>
  );
}
