import type { ServerInfo } from '@/types/entities';
import { preferencesInput } from '@/types/inputs';
import { memberProcedure, openProcedure, router } from '../middleware/trpc';
import { changeBike } from '../services/bike-state/lock';
import { updatePreferences } from '../services/preferences';
import { accountRouter } from './account';
import { alertsRouter } from './alerts';
import { bikesRouter } from './bikes';
import { placesRouter } from './places';
import { pushRouter } from './push';
import { ridersRouter } from './riders';
import { tripsRouter } from './trips';

export const apiRouter = router({
  server: {
    info: openProcedure.query(({ ctx: { core, tiles } }): ServerInfo => {
      return { demo: core.demo, mailSetUp: core.mailer.setUp, publicUrl: core.publicUrl, tiles };
    }),
  },
  preferences: {
    update: memberProcedure
      .input(preferencesInput)
      .mutation(({ ctx: { core, userId }, input: { bikeId, ...changes } }) =>
        changeBike(core, bikeId, (tx) => updatePreferences(tx, { userId, bikeId }, changes)),
      ),
  },
  account: accountRouter,
  alerts: alertsRouter,
  bikes: bikesRouter,
  places: placesRouter,
  push: pushRouter,
  riders: ridersRouter,
  trips: tripsRouter,
});

export type ApiRouter = typeof apiRouter;
