import fs from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { apiFor, pairBike, phoneOf, signIn, subscribe } from '../support/client';
import { install } from '../support/installation';
import { killRounds } from '../support/kill-rounds';
import { findPostgres } from '../support/prerequisites.mts';
import { range, reportsFrom } from '../support/reports';

const { moving, tamper } = reportsFrom(Date.now() - 3_600_000);

async function installed(engine) {
  const installation = await install(engine);
  onTestFinished(installation.remove);
  return installation;
}

async function withBike(server) {
  const owner = await signIn(server);
  return { owner, phone: await phoneOf(owner), bike: await pairBike(server, owner) };
}

describe.each(findPostgres() ? ['embedded', 'postgres'] : ['embedded'])('on %s', (engine) => {
  const NOTHING_LOST = { lost: 0, withoutIncident: 0, withoutDeliveries: 0 };

  test('kill -9 under load loses nothing that was answered', async () => {
    const tally = await killRounds(await installed(engine), 3);
    expect(tally).toMatchObject(NOTHING_LOST);
    expect(tally.tampered).toBeGreaterThan(10);
  });

  test('SIGTERM under load finishes what was accepted', async () => {
    const tally = await killRounds(await installed(engine), 1, 'SIGTERM');
    expect(tally).toMatchObject({ ...NOTHING_LOST, exitCodes: [0] });
  });
});

test('killed between the answer and the delivery, the server delivers after its restart', async () => {
  const { smtp, serve } = await installed('embedded');
  const first = await serve();
  const { owner, phone, bike } = await withBike(first);
  const midSend = new Promise((resolve) => {
    smtp.hold = () => new Promise(() => resolve());
  });
  await bike.send(tamper(0));
  await midSend;
  await first.stop('SIGKILL');
  smtp.hold = undefined;

  await serve();
  expect(await phone.reasons()).toEqual(['raised']);
  await expect.poll(() => smtp.to(owner.email, /^Tamper/)).toHaveLength(1);
});

test('a second server on one data folder refuses', async () => {
  const { serve, env } = await installed('embedded');
  await serve();
  await expect(serve({ PORT: '0' })).rejects.toThrow(`Another server is using ${env.DATA_DIR}`);
  expect(fs.statSync(`${env.DATA_DIR}/operator.json`).mode & 0o777).toBe(0o600);
});

describe.skipIf(!findPostgres())('PostgreSQL', () => {
  test('two servers that start together act as one', async () => {
    const { smtp, serve } = await installed('postgres');
    const servers = await Promise.all([serve(), serve({ PORT: '0' })]);
    const { owner, bike } = await withBike(servers[0]);
    const alone = await pairBike(servers[0], owner);
    for (const index of range(0, 119)) {
      const report = moving(index * 5, index % 20 < 6 ? 31 : 15, { accelMs2: index % 30 ? 0 : -4 });
      await Promise.all([bike.send(report, servers[index % 2].url), alone.send(report)]);
    }
    const figures = async (each) =>
      (await each.alerts()).map(({ type, ts, secondsOver }) => [type, ts, secondsOver]);
    expect(await figures(bike)).toHaveLength(10);
    expect(await figures(bike)).toEqual(await figures(alone));

    const sockets = await Promise.all(servers.map(({ url }) => subscribe(url, owner)));
    const answers = await Promise.all(servers.map(({ url }) => bike.send(tamper(1000), url)));
    expect(answers.map(({ stored }) => stored).sort()).toEqual([0, 1]);
    for (const socket of sockets) await expect.poll(() => socket.changes).toContain(bike.bikeId);
    await expect.poll(() => smtp.to(owner.email, /^Tamper/)).toHaveLength(1);
    await Promise.all(sockets.map(({ close }) => close()));
  });

  test('stopped and started under a server: 503, then recovery, and no secret in the log', async () => {
    const { postgres, serve } = await installed('postgres');
    const server = await serve();
    const { owner, phone, bike } = await withBike(server);
    const socket = await subscribe(server.url, owner);
    await bike.send(moving(0, 20));

    await postgres.stop('immediate');
    for (const second of range(1, 15)) {
      const refused = await bike.post(tamper(second));
      expect([refused.status, refused.headers.get('retry-after')]).toEqual([503, '5']);
    }
    expect((await fetch(`${server.url}/health`)).status).toBe(503);
    await expect(apiFor(server.url, owner.token).bikes.list.query()).rejects.toMatchObject({
      data: { httpStatus: 503 },
    });

    await postgres.start();
    await expect.poll(() => socket.changes).toContain(null);
    socket.changes.length = 0;
    await bike.send(tamper(1));
    await expect.poll(() => socket.changes).toContain(bike.bikeId);
    expect(await phone.reasons()).toEqual(['raised']);
    await socket.close();

    expect(server.output).toContain('Storing reports');
    for (const secret of [
      bike.key,
      owner.token.split('.')[0],
      server.operatorToken,
      phone.token,
      '51.501',
    ]) {
      expect(server.output).not.toContain(secret);
    }
  });
});
