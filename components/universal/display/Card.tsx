import { View, type ViewProps } from 'react-native';
import { classes } from '@/lib/design/classes';

export const CARD = 'gap-3 rounded-lg border border-border bg-background p-4';

export const Card = ({ className, ...rest }: ViewProps) => (
  <View {...rest} className={classes(CARD, className)} />
);
