import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '@/components/universal/form/TextField';
import { claimInput } from '@/types/inputs';
import { LIMITS } from '@/types/limits';

/** "1,000", "1 000" and "625 Wh" are all whole numbers as people type them. */
const typedCapacity = (text: string) =>
  Number(text.replace(/\s|wh/gi, '').replace(/^(\d)[.,](\d{3})$/, '$1$2'));

/** The fields that Add Bike and Bike Settings share. */
export const detailsForm = z.object({
  name: claimInput.shape.name,
  model: claimInput.shape.model.unwrap().unwrap(),
  batteryWh: z.string().transform(typedCapacity).pipe(claimInput.shape.batteryWh),
});

type Details = z.input<typeof detailsForm>;

export function DetailsFields<Values extends Details, Parsed>(props: {
  control: Control<Values, unknown, Parsed>;
  readOnly?: boolean;
}) {
  const shared = {
    control: props.control as unknown as Control<Details>,
    readOnly: props.readOnly,
  };
  const { min, max } = LIMITS.batteryWh;
  return (
    <>
      <TextField {...shared} name="name" label="Bike name" />
      <TextField {...shared} name="model" label="Model (optional)" />
      <TextField
        {...shared}
        name="batteryWh"
        label="Battery capacity (Wh)"
        hint={`From ${min} to ${max}. It is printed on the battery.`}
        inputMode="numeric"
      />
    </>
  );
}
