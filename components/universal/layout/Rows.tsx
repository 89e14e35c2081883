import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/design/classes';
import type { IconName } from '@/lib/design/meanings';
import type { Tone } from '@/lib/design/tokens';
import { feelTap } from '@/lib/platform/haptics';
import { Card } from '../display/Card';
import { Icon } from '../display/Icon';
import { Hint, Text } from '../display/Text';
import { Touchable } from '../form/Touchable';

interface RowContent {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
}

const ROW = 'min-h-14 flex-row items-center gap-3 px-4 py-2';

function RowLabel({ icon, title, hint, tone }: RowContent) {
  return (
    <>
      <Icon name={icon} size={22} tone={tone ?? 'mutedText'} />
      <View className="flex-1">
        <Text size={14} weight={500} tone={tone}>
          {title}
        </Text>
        {hint && <Hint size={12}>{hint}</Hint>}
      </View>
    </>
  );
}

/** A row that shows a value, or holds a control of its own. */
export function Row({
  value,
  children,
  ...content
}: RowContent & { value?: string; children?: ReactNode }) {
  return (
    <View className={ROW}>
      <RowLabel {...content} />
      {value && (
        <Hint selectable tabular className="max-w-[60%] text-right">
          {value}
        </Hint>
      )}
      {children}
    </View>
  );
}

interface LinkProps extends RowContent {
  onPress(): void;
  disabled?: boolean;
  /** Set for a row that unfolds instead of leading elsewhere. */
  expanded?: boolean;
}

export function LinkRow({ onPress, disabled, expanded, ...content }: LinkProps) {
  const chevron =
    expanded === undefined ? 'chevron-right' : expanded ? 'expand-less' : 'expand-more';
  return (
    <Touchable className={ROW} onPress={onPress} disabled={disabled} aria-expanded={expanded}>
      <RowLabel {...content} />
      <Icon name={chevron} tone="mutedText" />
    </Touchable>
  );
}

interface SwitchProps extends RowContent {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, which makes a better target than the knob. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      className={classes(ROW, 'opacity-100')}
      onPress={() => {
        feelTap('Light');
        onChange(!value);
      }}
    >
      <RowLabel {...content} />
      <View
        className={classes(
          'h-6 w-11 justify-center rounded-full px-0.5',
          value ? 'items-end bg-primary' : 'items-start bg-control',
          disabled && 'opacity-40',
        )}
      >
        <View className="h-5 w-5 rounded-full bg-background" />
      </View>
    </Touchable>
  );
}

/** Rows with a line between each and the next. */
export const Divided = ({ children }: { children: ReactNode }) =>
  Children.map(Children.toArray(children), (child, index) => (
    <View className={index > 0 ? 'border-t border-border' : 'border-t-0 border-border'}>
      {child}
    </View>
  ));

/** Fields among rows. */
export const Padded = ({ children }: { children: ReactNode }) => (
  <View className="gap-4 p-4">{children}</View>
);

export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title && (
        <Hint
          role="heading"
          aria-level={2}
          size={12}
          weight={600}
          className="px-1 uppercase tracking-wide"
        >
          {title}
        </Hint>
      )}
      <Card className="gap-0 p-0">
        <Divided>{children}</Divided>
      </Card>
    </View>
  );
}
