import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import superjson from 'superjson';
import { expect, onTestFinished, test } from 'vitest';
import { openEmbedded } from '@/src/db/embedded';
import { openPostgres } from '@/src/db/postgres';
import { apiFor, bearer, phoneOf, postJson } from '../support/client';
import { readEverything } from '../support/everything';
import { removeFolder, tempFolder } from '../support/machine';
import { startPostgres } from '../support/postgres';
import { findPostgres } from '../support/prerequisites.mts';
import { showcase } from '../support/showcase';
import { startWorld } from '../support/world';

const FIXTURES = '__tests__/fixtures';
const releases = fs.readdirSync(FIXTURES).flatMap((file) => file.match(/.*(?=\.json$)/) ?? []);

test.each(releases)(
  'the data of release %s opens whole, and its rules carry on',
  async (version) => {
    const saved = superjson.parse(fs.readFileSync(`${FIXTURES}/${version}.json`, 'utf8'));
    const folder = tempFolder();
    execFileSync('tar', ['-xf', `${FIXTURES}/${version}.tar.xz`, '-C', folder]);
    const world = await startWorld({ database: await openEmbedded(folder, 'drizzle') });
    onTestFinished(() => world.stop().then(() => removeFolder(folder)));
    world.now = saved.now;
    const api = apiFor(world.url, saved.token);
    expect(await readEverything(api, saved.pushToken)).toMatchObject(saved.answers);

    const { deviceId, key } = saved.stolen;
    await postJson(`${world.url}/ingest`, { deviceId, event: 'tamper' }, bearer(key));
    await world.advance(300);
    expect((await api.alerts.list.query({ type: 'tamper' })).items).toMatchObject([
      { reportCount: 2 },
    ]);
    expect(world.smtp.to('owner@example.com', /not yet acknowledged/)).toHaveLength(1);
  },
);

test.skipIf(!findPostgres())('a pg_dump of a running server restores', async () => {
  const [original, copy] = await Promise.all([startPostgres(), startPostgres()]);
  const worlds = [await startWorld({ database: await openPostgres(original.url, 'drizzle') })];
  onTestFinished(async () => {
    await Promise.all(worlds.map((world) => world.stop()));
    await Promise.all([original.remove(), copy.remove()]);
  });
  const { owner, steal } = await showcase(worlds[0]);
  const phone = await phoneOf(owner);
  await steal();

  await copy.run('pg_dump', '-Fc', '-f', 'backup.dump', original.url);
  await copy.run('pg_restore', '--no-owner', '-d', copy.url, 'backup.dump');
  worlds.push(await startWorld({ database: await openPostgres(copy.url, 'drizzle') }));
  worlds[1].now = worlds[0].now;
  const restored = await readEverything(apiFor(worlds[1].url, owner.token), phone.token);
  expect(restored).toEqual(await readEverything(owner.api, phone.token));
});
