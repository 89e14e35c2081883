import { Button } from '@/components/universal/form/Button';
import { useAcknowledge } from '@/hooks/alerts';
import { useBike } from '@/hooks/bikes';
import type { TamperAlert } from '@/types/entities';

/** Nothing for a rider. */
export function AcknowledgeButton({
  alert,
  className,
}: {
  alert: TamperAlert;
  className?: string;
}) {
  const acknowledge = useAcknowledge();
  if (useBike(alert.bikeId).data?.role !== 'owner') return null;
  return (
    <Button
      saves
      label="Acknowledge"
      icon="check"
      variant="destructive"
      className={className}
      onPress={() => acknowledge(alert)}
    />
  );
}
