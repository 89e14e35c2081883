import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/lib/design/meanings';
import { Icon } from '../display/Icon';
import { Hint, Text } from '../display/Text';
import { Tinted } from '../display/Tinted';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 p-6">
      <Tinted tone="mutedText" className="mb-2 h-20 w-20 items-center justify-center rounded-full">
        <Icon name={icon} size={48} tone="mutedText" />
      </Tinted>
      <Text size={18} weight={600} className="text-center">
        {title}
      </Text>
      <Hint className="mb-2 max-w-72 text-center">{hint}</Hint>
      {children}
    </View>
  );
}
