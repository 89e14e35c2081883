import { useMemo } from 'react';
import { bikeMarkers, LastSeenBanner } from '@/components/blocks/bikes/whereabouts';
import { MapView } from '@/components/universal/map/MapView';
import type { MapMarker } from '@/components/universal/map/scene';
import type { AlertDetail, LiveView } from '@/types/entities';
import { fixOf } from '@/types/geo';

/** The trail since the incident began, and the bike where it is now. */
export function IncidentMap({
  detail: { trace },
  live,
  now,
}: {
  detail: AlertDetail;
  live?: LiveView;
  now: number;
}) {
  const trail = useMemo(() => trace.flatMap((point) => fixOf(point) ?? []), [trace]);
  const recent = live?.trail;
  const lines = useMemo(
    () => [
      { points: recent ?? [], tone: 'control' } as const,
      { points: trail, tone: 'critical' } as const,
    ],
    [recent, trail],
  );
  const start = trail.slice(0, 1).map((at): MapMarker => ({
    ...at,
    key: 'start',
    shape: 'dot',
    tone: 'foreground',
    label: 'Where it began',
  }));
  const bike = live ? bikeMarkers(live, now) : [];
  if (start.length + bike.length === 0) return null;
  return (
    <>
      {live && <LastSeenBanner bike={live.bike} now={now} />}
      <MapView
        label="Incident map"
        className="h-[36%]"
        fit={[...bike, ...trail]}
        lines={lines}
        markers={[...start, ...bike]}
      />
    </>
  );
}
