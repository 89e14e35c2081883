import { View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import type { Tone } from '@/lib/design/tokens';
import { Text } from './Text';

export interface TimelineRow {
  id: string;
  title: string;
  detail: string;
  tone: Tone;
}

export function Timeline({ rows }: { rows: TimelineRow[] }) {
  const palette = usePalette();
  return (
    <View role="list">
      {rows.map(({ id, title, detail, tone }, index) => (
        <View key={id} role="listitem" className="flex-row gap-3">
          <View className="items-center pt-1">
            <View className="h-3 w-3 rounded-full" style={{ backgroundColor: palette[tone] }} />
            {index < rows.length - 1 && <View className="mt-1 w-0.5 flex-1 bg-border" />}
          </View>
          <View className={index < rows.length - 1 ? 'flex-1 pb-3' : 'flex-1'}>
            <Text size={14} weight={500}>
              {title}
            </Text>
            <Text size={12} tone="mutedText">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
