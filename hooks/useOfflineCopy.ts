import { useEffect } from 'react';
import { queryClient } from '@/lib/api/query-client';
import { forgetOtherBikes } from '@/lib/api/refresh';
import { trpc } from '@/lib/api/trpc';
import { feedOptions } from './alerts';
import { useBikes } from './bikes';
import { tripListOptions } from './trips';

/** Fetches ahead what should be readable offline, and drops what is no longer the user's. */
export function useOfflineCopy() {
  // Changes when a bike comes, goes or changes state: the moments with something new to keep.
  const situation = useBikes()
    .data?.map(({ id, state, incident }) => `${id} ${state} ${incident?.alertId}`)
    .join();

  useEffect(() => {
    const bikes = queryClient.getQueryData(trpc.bikes.list.queryKey());
    if (!bikes) return;
    forgetOtherBikes(bikes.map(({ id }) => id));
    // A list that is open keeps itself up to date.
    const isOpen = ({ queryKey }: { queryKey: readonly unknown[] }) =>
      queryClient.getQueryCache().find({ queryKey })?.isActive();
    const feed = feedOptions({});
    if (!isOpen(feed)) void queryClient.prefetchInfiniteQuery({ ...feed, pages: 1 });
    for (const { id: bikeId, incident } of bikes) {
      const trips = tripListOptions(bikeId);
      if (!isOpen(trips)) void queryClient.prefetchInfiniteQuery({ ...trips, pages: 1 });
      void queryClient.prefetchQuery(trpc.bikes.live.queryOptions({ bikeId }));
      void queryClient.prefetchQuery(trpc.places.list.queryOptions({ bikeId }));
      if (!incident) continue;
      void queryClient.prefetchQuery(trpc.alerts.get.queryOptions({ alertId: incident.alertId }));
    }
  }, [situation]);
}
