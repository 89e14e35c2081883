import { freePort, removeFolder, tempFolder } from './machine';
import { startPostgres } from './postgres';
import { spawnServer } from './process';
import { startSmtp } from './smtp';

/** A data folder, a mail server and perhaps PostgreSQL, on which servers can come and go. */
export async function install(engine) {
  const smtp = await startSmtp();
  const postgres = engine === 'postgres' ? await startPostgres() : undefined;
  const env = {
    DATA_DIR: tempFolder(),
    DATABASE_URL: postgres?.url ?? '',
    PORT: `${await freePort()}`,
  };
  const servers = [];
  return {
    smtp,
    postgres,
    env,
    async serve(changes, options) {
      const server = await spawnServer({ ...env, ...changes }, { smtp, ...options });
      servers.push(server);
      return server;
    },
    async remove() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all([smtp.stop(), postgres?.remove()]);
      removeFolder(env.DATA_DIR);
    },
  };
}
