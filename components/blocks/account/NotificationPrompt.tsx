import { useEffect } from 'react';
import { Platform } from 'react-native';
import { Notice } from '@/components/universal/feedback/Notice';
import { Button } from '@/components/universal/form/Button';
import { askForNotifications, useNotificationPermission } from '@/hooks/useNotificationPermission';

/** For a user who has a bike, and so a reason to say yes. */
export function NotificationPrompt() {
  const canAsk = useNotificationPermission() === 'ask';
  useEffect(() => {
    // A browser shows its prompt only after a tap.
    if (canAsk && Platform.OS !== 'web') askForNotifications();
  }, [canAsk]);
  if (!canAsk) return null;
  return (
    <Notice
      tone="info"
      icon="notifications-active"
      label="Hear of a theft at once"
      detail="Without notifications, alerts show only inside the app."
    >
      <Button label="Allow notifications" variant="outline" onPress={askForNotifications} />
    </Notice>
  );
}
