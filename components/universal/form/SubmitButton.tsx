import { codeOf } from '@/lib/api/errors';
import { ErrorNotice } from '../feedback/Notice';
import { Button } from './Button';

interface Props {
  label: string;
  action: { isPending: boolean; error: unknown };
  onPress(): unknown;
  disabled?: boolean;
  /** Sign-in stays enabled offline, as trying is its only way to find the server again. */
  saves?: boolean;
}

/** A form's button, under the error of its last try. It offers a retry if the input was not at fault. */
export function SubmitButton({
  label,
  action: { isPending, error },
  saves = true,
  ...rest
}: Props) {
  const code = codeOf(error);
  const retry = error && (!code || code === 'UNREACHABLE' || code === 'BAD_GATEWAY');
  return (
    <>
      <ErrorNotice error={error} />
      <Button {...rest} label={retry ? 'Retry' : label} busy={isPending} saves={saves} />
    </>
  );
}
