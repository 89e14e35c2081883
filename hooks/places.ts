import { useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { TOAST_ERRORS } from '@/lib/api/query-client';
import { api, trpc } from '@/lib/api/trpc';
import type { placeInput } from '@/types/inputs';
import { useAction } from './useAction';

export const usePlaces = (bikeId: string) => useQuery(trpc.places.list.queryOptions({ bikeId }));

export const useSavePlace = (bikeId: string, placeId?: string) =>
  useAction((place: z.output<typeof placeInput>) =>
    placeId
      ? api.places.update.mutate({ placeId, ...place })
      : api.places.create.mutate({ bikeId, ...place }),
  );

export const useTogglePlace = () => useAction(api.places.update.mutate, TOAST_ERRORS);

export const useDeletePlace = () => useAction(api.places.delete.mutate);
