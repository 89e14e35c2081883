import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { classes } from '@/lib/design/classes';
import type { IconName } from '@/lib/design/meanings';
import { useOffline } from '@/lib/stores/connection';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { box: 'border-primary bg-primary', tone: 'onPrimary' },
  destructive: { box: 'border-danger bg-danger', tone: 'onDanger' },
  outline: { box: 'border-control bg-background', tone: 'foreground' },
  secondary: { box: 'border-muted bg-muted', tone: 'foreground' },
  ghost: { box: 'border-transparent bg-transparent', tone: 'foreground' },
} as const;

interface Props {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows the icon alone; the label is for screen readers. */
  iconOnly?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** It changes something on the server, so it is disabled offline. */
  saves?: boolean;
  className?: string;
}

export function Button({ label, variant = 'primary', icon, iconOnly, busy, ...rest }: Props) {
  const { box, tone } = VARIANTS[variant];
  const color = usePalette()[tone];
  const offline = useOffline();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy || rest.disabled || (rest.saves && offline)}
      onPress={() => void rest.onPress()}
      className={classes(
        'flex-row items-center justify-center gap-1.5 rounded-md border active:scale-[0.97]',
        !iconOnly && 'px-3 py-2',
        box,
        rest.className,
      )}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon name={icon} size={iconOnly ? 24 : 18} tone={tone} />}
      {!busy && !iconOnly && (
        <Text size={14} weight={600} tone={tone} className="shrink text-center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}
