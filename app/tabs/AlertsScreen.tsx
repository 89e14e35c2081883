import { AlertFeed } from '@/components/blocks/alerts/AlertFeed';

export const AlertsScreen = () => <AlertFeed />;
