import { TRPCError } from '@trpc/server';
import { eq, inArray, type SQL } from 'drizzle-orm';
import { anyOf } from '@/src/db/bulk';
import type { Db } from '@/src/db/database';
import { bikes, devices, members, places } from '@/src/db/schema';
import type { WatchedPlace } from '@/src/rules/places';
import type { Core } from '../../core';
import { wakeMembers } from '../wake';

export type LockedBike = Awaited<ReturnType<typeof lockBikes>>[number];

export const bikeNotFound = () => new TRPCError({ code: 'NOT_FOUND', message: 'Bike not found' });

/**
 * Whatever writes a bike's state, alerts, places or members holds this lock. It is taken in id
 * order, so that two transactions never wait for each other.
 */
export async function lockBikes(tx: Db, which: SQL) {
  const rows = await tx
    .select({
      id: bikes.id,
      deviceId: bikes.deviceId,
      keyHash: devices.keyHash,
      batteryWh: bikes.batteryWh,
      speedLimitKph: bikes.speedLimitKph,
      lowBatteryPct: bikes.lowBatteryPct,
      sensitivity: bikes.sensitivity,
      memory: bikes.memory,
      dueAt: bikes.dueAt,
    })
    .from(bikes)
    .innerJoin(devices, eq(devices.deviceId, bikes.deviceId))
    .where(which)
    .orderBy(bikes.id)
    .for('no key update', { of: bikes });
  const locked = new Map(rows.map((row) => [row.id, { ...row, places: [] as WatchedPlace[] }]));

  // A statement of its own: the one above would not see changes made while it waited for a lock.
  const watched = await tx
    .select()
    .from(places)
    .where(anyOf(places.bikeId, [...locked.keys()]));
  for (const place of watched) locked.get(place.bikeId)?.places.push(place);
  return [...locked.values()];
}

/** A user's change to one bike. Its members' apps are woken when it commits. */
export function changeBike<Result>(
  core: Core,
  bikeId: string,
  change: (tx: Db, bike: LockedBike) => Promise<Result>,
): Promise<Result> {
  return core.db.transaction(async (tx) => {
    const [bike] = await lockBikes(tx, eq(bikes.id, bikeId));
    if (!bike) throw bikeNotFound();
    await wakeMembers(tx, [bikeId]);
    return change(tx, bike);
  });
}

export function lockBikesOf(tx: Db, userId: string) {
  const own = tx.select({ id: members.bikeId }).from(members).where(eq(members.userId, userId));
  return lockBikes(tx, inArray(bikes.id, own));
}
