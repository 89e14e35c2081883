import { ScrollView } from 'react-native';
import { classes } from '@/lib/design/classes';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Chips<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={`${option.value}`}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={classes(
              'max-w-56 justify-center rounded-lg px-3',
              chosen ? 'bg-primary' : 'bg-muted',
            )}
          >
            <Text
              size={14}
              weight={500}
              numberOfLines={1}
              tone={chosen ? 'onPrimary' : 'foreground'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
