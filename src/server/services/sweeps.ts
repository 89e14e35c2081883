import type { Database } from '@/src/db/database';
import { isDatabaseDown } from '@/src/db/errors';
import { MINUTE, SECOND } from '@/types/time';
import type { Core } from '../core';
import { logFailure } from '../log';
import { runDueTimers } from './bike-state/timers';
import { Outbox } from './delivery/outbox';
import { purgeExpired } from './retention';

/** The work that no request starts. Each job has its own loop, so a slow one holds up no other. */
export function createSweeps(core: Core, database: Database) {
  const outbox = new Outbox(core);
  const timers: NodeJS.Timeout[] = [];
  const running = new Map<string, Promise<void>>();
  let stopping = false;

  const jobs = [
    { name: 'Running timers', every: SECOND, run: () => runDueTimers(core) },
    { name: 'Sweeping the outbox', every: SECOND, run: () => outbox.sweep() },
    { name: 'Purging old data', every: MINUTE, run: () => purgeExpired(core, () => stopping) },
    { name: 'Maintaining the database', every: MINUTE, run: () => database.maintain() },
  ];

  function runJob({ name, run }: (typeof jobs)[number]): Promise<void> {
    const job =
      running.get(name) ??
      run()
        .catch((error) => {
          // While the database is down, no tracker can be heard.
          if (isDatabaseDown(error)) core.listeningSince = core.now();
          logFailure(name, error);
        })
        .finally(() => running.delete(name));
    running.set(name, job);
    return job;
  }

  return {
    start() {
      timers.push(...jobs.map((job) => setInterval(() => void runJob(job), job.every)));
    },
    /** For a clock that is moved by hand: does all that is due, and waits for the mail. */
    async runOnce() {
      for (const job of jobs.slice(0, -1)) await runJob(job);
      await outbox.idle();
    },
    async stop() {
      stopping = true;
      timers.forEach(clearInterval);
      await Promise.all([...running.values(), outbox.stop()]);
    },
  };
}
