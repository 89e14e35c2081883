import { Pressable, type PressableProps } from 'react-native';
import { cn } from '@/lib/design/cn';

/** Whatever can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ className, ...rest }: PressableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      className={cn(
        'min-h-11 min-w-11 active:opacity-70',
        rest.disabled && 'opacity-50',
        className,
      )}
    />
  );
}
