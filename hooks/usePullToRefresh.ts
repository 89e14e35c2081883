import { useMutation } from '@tanstack/react-query';
import { refreshEverything } from '@/lib/api/refresh';

export function usePullToRefresh() {
  const { isPending, mutate } = useMutation({ mutationFn: refreshEverything });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
