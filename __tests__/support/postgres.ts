import { execFile, execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { promisify } from 'node:util';
import { freePort, removeFolder, tempFolder } from './machine';
import { findPostgres } from './prerequisites.mts';

/** A private PostgreSQL cluster with default settings, on loopback. */
export async function startPostgres() {
  const bin = findPostgres();
  const folder = tempFolder();
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    promisify(execFile)(`${bin}/${program}`, args, { ...user, cwd: folder });
  const control = (...args) => run('pg_ctl', '-D', 'data', '-l', 'log', '-w', ...args);

  await run('initdb', '-D', 'data', '-U', 'postgres', '-E', 'UTF8', '--locale=C', '--no-sync');
  const start = () => control('-o', `-p ${port} -h 127.0.0.1 -k ${folder}`, 'start');
  const stop = (mode = 'fast') => control('-m', mode, 'stop');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    run,
    start,
    stop,
    async remove() {
      await stop('immediate').catch(() => {});
      removeFolder(folder);
    },
  };
}
