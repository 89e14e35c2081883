import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

export const tempFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'ebike-test-'));

export const removeFolder = (folder) => fs.rmSync(folder, { recursive: true, force: true });

/** For a server that must come back on the same port. Below the range the kernel hands out. */
export async function freePort() {
  const port = 10_000 + Math.floor(Math.random() * 20_000);
  const probe = net.createServer().listen(port, '127.0.0.1');
  const free = await once(probe, 'listening').then(Boolean, () => false);
  await new Promise((resolve) => probe.close(resolve));
  return free ? port : freePort();
}
