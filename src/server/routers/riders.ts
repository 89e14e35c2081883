import { eq } from 'drizzle-orm';
import { members } from '@/src/db/schema';
import { addressInput } from '@/types/inputs';
import { memberProcedure, ownerProcedure, router } from '../middleware/trpc';
import { requireRole } from '../services/access';
import { countAttempt } from '../services/attempts';
import { inviteRider, listMembers, removeRider } from '../services/riders';

export const ridersRouter = router({
  list: memberProcedure.query(async ({ ctx: { db, member }, input }) => {
    const everyone = await listMembers(db, eq(members.bikeId, input.bikeId));
    if (member.role === 'owner') return everyone;
    // Riders did not agree to share their addresses with each other.
    return everyone.filter(({ role, userId }) => role === 'owner' || userId === member.userId);
  }),

  invite: ownerProcedure.input(addressInput).mutation(async ({ ctx, input }) => {
    await countAttempt(ctx.core, 'invitations', ctx.userId);
    return inviteRider(ctx.core, ctx.caller, input.bikeId, input.email);
  }),

  remove: ownerProcedure
    .input(addressInput)
    .mutation(({ ctx, input }) => removeRider(ctx.core, input.bikeId, input.email)),

  leave: memberProcedure.mutation(({ ctx, input }) =>
    removeRider(ctx.core, input.bikeId, requireRole(ctx.member, 'rider').invitedEmail),
  ),
});
