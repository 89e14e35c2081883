import type { ReactNode } from 'react';
import { View } from 'react-native';
import { messageOf } from '@/lib/api/errors';
import type { Meaning } from '@/lib/design/meanings';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Tinted } from '../display/Tinted';

interface Props extends Meaning {
  detail?: string;
  children?: ReactNode;
}

export function Notice({ tone, icon, label, detail, children }: Props) {
  return (
    <View className="rounded-lg bg-background">
      <Tinted tone={tone} className="gap-3 rounded-lg p-3">
        <View className="flex-row gap-2">
          <Icon name={icon} tone={tone} />
          <View className="flex-1 gap-0.5">
            <Text size={14} weight={600} tone={tone}>
              {label}
            </Text>
            {detail && <Text size={14}>{detail}</Text>}
          </View>
        </View>
        {children}
      </Tinted>
    </View>
  );
}

export function ErrorNotice({ error }: { error: unknown }) {
  if (!error) return null;
  return (
    <View role="alert">
      <Notice tone="critical" icon="error" label={messageOf(error)} />
    </View>
  );
}
