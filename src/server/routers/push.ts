import {
  pushConfirmationInput,
  pushRegistrationInput,
  pushTokenRef,
  testAlertInput,
} from '@/types/inputs';
import { router, signedInProcedure } from '../middleware/trpc';
import { countAttempt } from '../services/attempts';
import { channelHealth, sendTestAlert } from '../services/delivery/health';
import { confirmNotices, pendingNotices, registerDevice } from '../services/delivery/push';

export const pushRouter = router({
  register: signedInProcedure
    .input(pushRegistrationInput)
    .mutation(({ ctx, input }) => registerDevice(ctx.core, ctx.caller, input)),

  pending: signedInProcedure
    .input(pushTokenRef)
    .query(({ ctx, input }) => pendingNotices(ctx.core, ctx.caller, input.token)),

  confirm: signedInProcedure
    .input(pushConfirmationInput)
    .mutation(({ ctx, input }) => confirmNotices(ctx.core, ctx.caller, input.token, input.ids)),

  health: signedInProcedure.query(({ ctx }) => channelHealth(ctx.core, ctx.caller)),

  test: signedInProcedure.input(testAlertInput.prefault({})).mutation(async ({ ctx, input }) => {
    await countAttempt(ctx.core, 'testAlerts', ctx.userId);
    await sendTestAlert(ctx.core, ctx.caller, input.delayS);
  }),
});
