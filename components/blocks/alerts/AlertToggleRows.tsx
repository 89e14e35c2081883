import { Divided, SwitchRow } from '@/components/universal/layout/Rows';
import { ALERT_LOOKS, ALERT_TYPES_IN_ORDER } from '@/lib/design/meanings';
import { ALERT_TITLES } from '@/types/alert-wording';
import type { AlertToggles } from '@/types/entities';

interface Props {
  toggles: Partial<AlertToggles>;
  onChange(change: Partial<AlertToggles>): void;
  disabled: boolean;
}

export function AlertToggleRows({ toggles, onChange, disabled }: Props) {
  return (
    <Divided>
      {ALERT_TYPES_IN_ORDER.map((type) => (
        <SwitchRow
          key={type}
          icon={type === 'tamper' ? 'lock' : ALERT_LOOKS[type].icon}
          title={ALERT_TITLES[type]}
          hint={type === 'tamper' ? 'Always on' : undefined}
          value={toggles[type] ?? true}
          disabled={disabled || type === 'tamper'}
          onChange={(on) => onChange({ [type]: on })}
        />
      ))}
    </Divided>
  );
}
