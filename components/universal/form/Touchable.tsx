import { Pressable, type PressableProps } from 'react-native';
import { classes } from '@/lib/design/classes';

/** Whatever can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ className, ...rest }: PressableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      className={classes(
        'min-h-11 min-w-11 active:opacity-70',
        rest.disabled && 'opacity-50',
        className,
      )}
    />
  );
}
