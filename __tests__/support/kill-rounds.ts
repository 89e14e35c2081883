import fc from 'fast-check';
import { pairBike, phoneOf, signIn } from './client';
import { range, reportsFrom } from './reports';

const BIKES = 24;

/**
 * Stops the server at random moments under load, then checks each report that was answered 200.
 * Every round has new bikes, and each bike one tamper report.
 */
export async function killRounds(installation, rounds, signal = 'SIGKILL') {
  let server = await installation.serve();
  const owner = await signIn(server);
  const phone = await phoneOf(owner);
  const tally = {
    answered: 0,
    lost: 0,
    tampered: 0,
    withoutIncident: 0,
    withoutDeliveries: 0,
    exitCodes: [],
  };

  for (const stopAfter of fc.sample(fc.integer({ min: 100, max: 900 }), {
    seed: 9,
    numRuns: rounds,
  })) {
    const bikes = await Promise.all(range(1, BIKES).map(() => pairBike(server, owner)));
    const { moving } = reportsFrom(Date.now() - 86_400_000);
    let answers = 0;
    let stopped;
    const answered = await Promise.all(
      bikes.map(async (bike, index) => {
        const reports = [];
        for (let count = 0; count < 2000; count++) {
          const report = moving(count * 5, 20, { event: count === index ? 'tamper' : 'none' });
          if ((await bike.post(report).catch(() => null))?.status !== 200) break;
          reports.push(report);
          // A moment later, so that the signal can fall anywhere in a transaction.
          if (++answers === stopAfter)
            setTimeout(() => (stopped = server.stop(signal)), stopAfter % 17);
        }
        return reports;
      }),
    );
    tally.exitCodes.push(await stopped);
    server = await installation.serve();

    const pending = new Set((await phone.take()).map(({ alert }) => alert.bikeId));
    for (const [index, reports] of answered.entries()) {
      if (reports.length === 0) continue;
      const bike = bikes[index];
      const [incident] = await bike.alerts('tamper');
      tally.answered += reports.length;
      tally.lost += (await bike.send(reports)).stored;
      if (!reports.some(({ event }) => event === 'tamper')) continue;
      tally.tampered++;
      if (!incident) tally.withoutIncident++;
      else {
        const { timeline } = await owner.api.alerts.get.query({ alertId: incident.id });
        const mail = timeline.some(({ channel }) => channel === 'email');
        if (!mail || !pending.has(bike.bikeId)) tally.withoutDeliveries++;
      }
    }
    await Promise.all(bikes.map(({ bikeId }) => owner.api.bikes.unpair.mutate({ bikeId })));
  }
  return tally;
}
