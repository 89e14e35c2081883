import { format } from 'date-fns/format';
import { LineChart } from '@/components/universal/charts/LineChart';
import { useUnits } from '@/hooks/account';
import { formatSpeed, fromKm } from '@/types/units';

interface Props {
  samples: { time: number; speedKph: number }[];
  limit?: { kph: number; label: string };
}

export function SpeedGraph({ samples, limit }: Props) {
  const units = useUnits();
  if (samples.length === 0) return null;
  const peak = formatSpeed(Math.max(0, ...samples.map(({ speedKph }) => speedKph)), units);
  return (
    <LineChart
      label={`Speed graph, peaking at ${peak}`}
      points={samples.map(({ time, speedKph }) => ({ x: time, y: fromKm(speedKph, units) }))}
      threshold={limit && { y: fromKm(limit.kph, units), label: limit.label }}
      formatX={(time) => format(time, 'HH:mm:ss')}
    />
  );
}
