import { View } from 'react-native';
import { Card } from '@/components/universal/display/Card';
import { Meter, Metric } from '@/components/universal/display/Metric';
import { Hint, Text } from '@/components/universal/display/Text';
import { Notice } from '@/components/universal/feedback/Notice';
import { ecoTone } from '@/lib/design/meanings';
import type { TripDetail } from '@/types/entities';

const PENALTY_NAMES = [
  ['harsh', 'Harsh events'],
  ['overspeed', 'Time over the limit'],
  ['smoothness', 'Uneven speed'],
] as const;

export function EcoScoreCard({ trip: { ecoScore, penalties, tip } }: { trip: TripDetail }) {
  const tone = ecoTone(ecoScore);
  return (
    <Card>
      <View className="flex-row">
        <Metric label="Eco score, out of 100" value={`${ecoScore}`} tone={tone}>
          <Meter share={ecoScore / 100} tone={tone} />
        </Metric>
      </View>
      {PENALTY_NAMES.map(([key, name]) => (
        <View key={key} className="flex-row justify-between gap-3">
          <Hint>{name}</Hint>
          <Text size={14} weight={600} tabular>
            {penalties[key] < 0.05 ? '0' : `−${penalties[key].toFixed(1)}`}
          </Text>
        </View>
      ))}
      <Notice tone="info" icon="lightbulb" label="Tip" detail={tip} />
    </Card>
  );
}
