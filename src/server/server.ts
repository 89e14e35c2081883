import type { AddressInfo } from 'node:net';
import { sql } from 'drizzle-orm';
import Fastify from 'fastify';
import type { Database } from '@/src/db/database';
import { SECOND } from '@/types/time';
import { defaultPublicUrl, localUrl } from './address';
import type { Core } from './core';
import { IngestQueue } from './ingest/queue';
import { ingestRoute } from './ingest/route';
import { answerError } from './middleware/answer-error';
import { apiRoutes } from './routes/api';
import { appAssociationRoutes } from './routes/app-association';
import { operatorRoutes } from './routes/operator';
import { signInRoutes } from './routes/sign-in';
import { webAppRoutes } from './routes/web-app';
import { createAuth, type Auth } from './services/auth';
import { smtpMailer, terminalMailer } from './services/mailer';
import { sharedSecret } from './services/secrets';
import { createSweeps } from './services/sweeps';
import { listenForWakeups } from './services/wake';
import type { Settings } from './settings';

interface ServerOptions {
  settings: Settings;
  database: Database;
  webDir: string;
  now(): number;
  demo?: boolean;
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** Listens, and leaves the sweeps for the caller to start or to run by hand. */
export async function startServer({
  settings,
  database,
  webDir,
  now,
  demo = false,
}: ServerOptions) {
  const { db } = database;
  const { HOST, SMTP_URL, MAIL_FROM, MAP_TILE_URL, MAP_TILE_ATTRIBUTION } = settings;
  const sender = () =>
    MAIL_FROM ?? `Electric Bike Tracker <tracker@${new URL(core.publicUrl).hostname}>`;
  const mailer = SMTP_URL ? smtpMailer(SMTP_URL, sender) : terminalMailer;
  const core: Core = { db, now, demo, mailer, listeningSince: now(), publicUrl: '' };

  const authSecret = settings.AUTH_SECRET ?? (await sharedSecret(db, 'auth'));
  const operatorToken = settings.OPERATOR_TOKEN ?? (await sharedSecret(db, 'operator'));
  const wakeups = await listenForWakeups(database);
  const tiles = MAP_TILE_URL ? { url: MAP_TILE_URL, attribution: MAP_TILE_ATTRIBUTION } : null;
  const queue = new IngestQueue(core, database.lanes);
  const sweeps = createSweeps(core, database);
  // Made on first use, since with PORT=0 its address is known only after listening.
  let createdAuth: Auth | undefined;
  const auth = () => (createdAuth ??= createAuth(core, settings, authSecret));

  const app = Fastify({
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: 60 * SECOND,
    // A request that reached a closing server is still stored and answered.
    return503OnClosing: false,
    routerOptions: { maxParamLength: 2000 },
  });
  app.setErrorHandler(answerError);
  app.get('/health', async () => {
    await db.execute(sql`select`);
    return { ok: true };
  });
  app.register(async (scope) => ingestRoute(scope, core, queue));
  app.register(async (scope) => signInRoutes(scope, core, auth));
  app.register(async (scope) => apiRoutes(scope, { core, wakeups, tiles }, auth));
  app.register(async (scope) => operatorRoutes(scope, core, operatorToken));
  app.register(async (scope) => appAssociationRoutes(scope, settings));
  app.register(async (scope) => webAppRoutes(scope, settings, webDir));

  await app.listen({ host: HOST, port: settings.PORT });
  const { port } = app.server.address() as AddressInfo;
  core.publicUrl = settings.PUBLIC_URL ?? defaultPublicUrl(HOST, port);

  return {
    core,
    queue,
    sweeps,
    operatorToken,
    url: localUrl(HOST, port),
    /** Finishes what was accepted. The database stays open. */
    async close() {
      // A connection that falls idle after close() would otherwise stay for its keep-alive time.
      const reaper = setInterval(() => app.server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => app.server.closeAllConnections(), 10 * SECOND);
      await app.close();
      clearInterval(reaper);
      clearTimeout(deadline);
      await sweeps.stop();
    },
  };
}
