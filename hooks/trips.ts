import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { queryClient } from '@/lib/api/query-client';
import { firstPageOnly } from '@/lib/api/saved-cache';
import { api, trpc } from '@/lib/api/trpc';
import type { Trip } from '@/types/entities';
import { useAction } from './useAction';
import { NEXT_PAGE, usePagedList } from './usePagedList';

export const tripListOptions = (bikeId: string) =>
  trpc.trips.list.infiniteQueryOptions({ bikeId }, NEXT_PAGE);

export function useTrips(bikeId: string) {
  const options = tripListOptions(bikeId);
  return usePagedList(options.queryKey, useInfiniteQuery(options));
}

export const useRecentTrips = (bikeId: string) =>
  useQuery(trpc.trips.recent.queryOptions({ bikeId }));

export const useTrip = (tripId: string) => useQuery(trpc.trips.get.queryOptions({ tripId }));

export const useDeleteTrip = () =>
  useAction(async ({ id: tripId, bikeId }: Trip) => {
    await api.trips.delete.mutate({ tripId });
    // Only a short list is fetched again.
    queryClient.setQueryData(
      tripListOptions(bikeId).queryKey,
      (list) => list && firstPageOnly(list),
    );
  });
