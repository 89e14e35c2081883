import { useMutation } from '@tanstack/react-query';
import { refreshEverything } from '@/lib/api/refresh';

/** A change on the server. It counts as done once every open list shows it. */
export function useAction<Input = void, Result = unknown>(
  act: (input: Input) => Promise<Result>,
  options?: { meta: Record<string, unknown> },
) {
  return useMutation({
    ...options,
    mutationFn: (input: Input) => act(input),
    onSuccess: refreshEverything,
  });
}
