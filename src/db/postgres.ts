import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SECOND } from '@/types/time';
import { DRIZZLE_OPTIONS, type Database, type Listener } from './database';

const MIGRATION_LOCK = 7_301_846;
const LISTENER_CHECK = 15 * SECOND;

// A lost connection also fails the query in progress, which is where it is handled.
const ignore = () => {};

export async function openPostgres(url: string, migrationsFolder: string): Promise<Database> {
  const config = { connectionString: url, connectionTimeoutMillis: 5 * SECOND, keepAlive: true };
  await migrateAlone(config, migrationsFolder);

  // A server that hangs mid-transaction must not hold its bikes' locks against the others.
  const pool = new pg.Pool({ ...config, idle_in_transaction_session_timeout: 30 * SECOND });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const db = drizzle({ client: pool, ...DRIZZLE_OPTIONS });
  // Drizzle's own version never releases a connection whose BEGIN failed, which drains the pool.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, ...DRIZZLE_OPTIONS }).transaction(work, options);
    } finally {
      client.release();
    }
  };

  const stopListening: (() => Promise<void>)[] = [];
  return {
    db,
    lanes: 2,
    async listen(channel, listener) {
      stopListening.push(await keepListening(config, channel, listener));
    },
    async maintain() {},
    async close() {
      await Promise.all([...stopListening.map((stop) => stop()), pool.end()]);
    },
  };
}

/** Servers that start together would race to migrate. The lock ends with the connection. */
async function migrateAlone(config: pg.ClientConfig, migrationsFolder: string) {
  const client = new pg.Client(config).on('error', ignore);
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${cause.message || cause.code}`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    await client.end();
  }
}

async function keepListening(config: pg.ClientConfig, channel: string, listener: Listener) {
  let client: pg.Client;
  let timer: NodeJS.Timeout;
  let stopped = false;

  async function connect() {
    const current = (client = new pg.Client({ ...config, query_timeout: LISTENER_CHECK }));
    const drop = () => void current.end();
    // A connection that a firewall forgot stays open and silent unless it is used.
    const check = setInterval(() => current.query('select').catch(drop), LISTENER_CHECK);
    current
      .on('error', drop)
      .on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    current.once('end', () => {
      clearInterval(check);
      if (stopped) return;
      timer = setTimeout(() => connect().then(listener.onReconnect, () => client.end()), SECOND);
    });
    await current.connect();
    await current.query(`listen ${channel}`);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(timer);
    await client.end();
  };
}
