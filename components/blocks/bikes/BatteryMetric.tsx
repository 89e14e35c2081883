import { Meter, Metric } from '@/components/universal/display/Metric';
import type { Bike } from '@/types/entities';

export function BatteryMetric({ bike: { batteryPct, lowBatteryPct } }: { bike: Bike }) {
  const low = batteryPct !== null && batteryPct < lowBatteryPct;
  return (
    <Metric
      label={low ? 'Battery low' : 'Battery'}
      value={batteryPct === null ? null : `${batteryPct} %`}
    >
      <Meter share={(batteryPct ?? 0) / 100} tone={low ? 'moderate' : 'success'} />
    </Metric>
  );
}
