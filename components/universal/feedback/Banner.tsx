import type { ReactNode } from 'react';
import type { Meaning } from '@/lib/design/meanings';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Tinted } from '../display/Tinted';

export function Banner({
  tone,
  icon,
  label,
  detail,
  children,
}: Meaning & { detail?: string; children?: ReactNode }) {
  return (
    <Tinted
      role="status"
      tone={tone}
      className="min-h-10 flex-row items-center gap-2 border-x-0 px-4"
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text size={14} weight={600} tone={tone} className={detail ? 'py-2' : 'flex-1 py-2'}>
        {label}
      </Text>
      {detail && (
        <Text size={12} tone={tone} className="flex-1 py-2">
          {detail}
        </Text>
      )}
      {children}
    </Tinted>
  );
}
