import { useState } from 'react';
import { AlertToggleRows } from '@/components/blocks/alerts/AlertToggleRows';
import { Divided, LinkRow, SwitchRow } from '@/components/universal/layout/Rows';
import { useUpdatePreferences } from '@/hooks/bikes';
import { useOffline } from '@/lib/stores/connection';
import type { Bike } from '@/types/entities';

/** The user's own toggles and mute for one bike. Each saves as it is switched. */
export function BikePreferences({ bike }: { bike: Bike }) {
  const [expanded, setExpanded] = useState(false);
  const offline = useOffline();
  const update = useUpdatePreferences();
  const saving = update.isPending ? update.variables : undefined;
  const muted = saving?.muted ?? bike.muted;
  const toggles = { ...bike.alertToggles, ...saving?.alertToggles };
  const off = Object.values(toggles).filter((on) => !on).length;
  const bikeId = bike.id;
  return (
    <Divided>
      <LinkRow
        icon="pedal-bike"
        title={bike.name}
        hint={muted ? 'Muted, except tamper' : off > 0 ? `${off} switched off` : 'All alerts on'}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && (
        <SwitchRow
          icon="volume-off"
          title="Mute"
          hint="Alerts stay in the feed. Tamper alerts still come."
          value={muted}
          disabled={offline}
          onChange={(on) => update.mutate({ bikeId, muted: on })}
        />
      )}
      {expanded && (
        <AlertToggleRows
          toggles={toggles}
          disabled={offline}
          onChange={(alertToggles) => update.mutate({ bikeId, alertToggles })}
        />
      )}
    </Divided>
  );
}
