// Saves this version's data as a fixture that every later version must open. Run it once for a release.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import superjson from 'superjson';
import { version } from '@/package.json';
import { openEmbedded } from '@/src/db/embedded';
import { phoneOf } from '../__tests__/support/client';
import { readEverything } from '../__tests__/support/everything';
import { removeFolder, tempFolder } from '../__tests__/support/machine';
import { showcase } from '../__tests__/support/showcase';
import { startWorld } from '../__tests__/support/world';

async function main() {
  const folder = tempFolder();
  const world = await startWorld({ database: await openEmbedded(folder, 'drizzle') });
  const { owner, cargo, steal } = await showcase(world, { email: 'owner@example.com' });
  const { token: pushToken } = await phoneOf(owner);
  await steal();
  await world.rows(`update sessions set expires_at = '2100-01-01'`);
  const answers = await readEverything(owner.api, pushToken);
  const { now } = world;
  await world.stop();

  const name = `__tests__/fixtures/${version}`;
  const stolen = { deviceId: cargo.deviceId, key: cargo.key };
  fs.writeFileSync(
    `${name}.json`,
    superjson.stringify({ now, token: owner.token, pushToken, stolen, answers }),
  );
  execFileSync('tar', ['-cJf', `${name}.tar.xz`, '-C', folder, 'database']);
  removeFolder(folder);
}

void main();
