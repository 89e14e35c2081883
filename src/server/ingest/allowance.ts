import { SECOND } from '@/types/time';

/** A day of reports 5 s apart is 17,280. */
const BURST = 20_000;
const REFILL_PER_SECOND = 10;

/** A token bucket of reports for each device. Only authenticated devices get one. */
export class Allowances {
  private readonly buckets = new Map<string, { left: number; at: number }>();

  /** Takes `count` reports from the allowance. Gives 0, or else the seconds to wait. */
  spend(deviceId: string, count: number, now: number): number {
    let bucket = this.buckets.get(deviceId);
    if (!bucket) this.buckets.set(deviceId, (bucket = { left: BURST, at: now }));
    const refill = (Math.max(0, now - bucket.at) / SECOND) * REFILL_PER_SECOND;
    bucket.left = Math.min(BURST, bucket.left + refill);
    bucket.at = now;
    if (bucket.left < count) return Math.ceil((count - bucket.left) / REFILL_PER_SECOND);
    bucket.left -= count;
    return 0;
  }
}
