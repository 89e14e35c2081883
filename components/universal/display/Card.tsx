import { View, type ViewProps } from 'react-native';
import { cn } from '@/lib/design/cn';

export const CARD = 'gap-3 rounded-lg border border-border bg-background p-4';

export const Card = ({ className, ...rest }: ViewProps) => (
  <View {...rest} className={cn(CARD, className)} />
);
