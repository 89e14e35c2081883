import { useQuery } from '@tanstack/react-query';
import { TOAST_ERRORS } from '@/lib/api/query-client';
import { api, trpc } from '@/lib/api/trpc';
import { SECOND } from '@/types/time';
import { useAction } from './useAction';

const BIKES = trpc.bikes.list.queryOptions(undefined, { refetchOnMount: false });

export const useBikes = () => useQuery(BIKES);

/** From the list, so it is there offline. The data is null for a bike that is not the user's. */
export const useBike = (bikeId: string) =>
  useQuery({ ...BIKES, select: (bikes) => bikes.find(({ id }) => id === bikeId) ?? null });

/** It polls every 5 s while waiting for a fix or told to follow, whatever the bike's state. */
export const useLiveView = (bikeId: string, { follow = false } = {}) =>
  useQuery(
    trpc.bikes.live.queryOptions(
      { bikeId },
      {
        refetchInterval: ({ state }) =>
          follow || state.data?.position === null ? 5 * SECOND : false,
      },
    ),
  );

export const useMembers = (bikeId: string) => useQuery(trpc.riders.list.queryOptions({ bikeId }));

export const useClaimBike = () => useAction(api.bikes.claim.mutate);
export const useUpdateBike = () => useAction(api.bikes.update.mutate);
export const useUnpairBike = () => useAction(api.bikes.unpair.mutate);
export const useInviteRider = () => useAction(api.riders.invite.mutate);
export const useRemoveRider = () => useAction(api.riders.remove.mutate);
export const useLeaveBike = () => useAction(api.riders.leave.mutate);
export const useUpdatePreferences = () => useAction(api.preferences.update.mutate, TOAST_ERRORS);
