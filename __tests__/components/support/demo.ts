import { afterAll, beforeAll } from '@jest/globals';
import { SERVER_URL } from '@/lib/api/server-url';
import { apiFor, postJson, submitCode } from '../../support/client';
import { spawnServer } from '../../support/process';
import { reportsFrom } from '../../support/reports';

/** The demo server for a test file. It listens where the app will look. */
export function demoPerFile() {
  let server;
  let serial = 0;
  beforeAll(async () => {
    server = await spawnServer({ PORT: new URL(SERVER_URL).port }, { command: 'demo' });
  });
  afterAll(() => server.stop());

  return async function newBike() {
    const email = `owner${++serial}@example.com`;
    const deviceId = `${9e14 + serial}`;
    const token = (await submitCode(server.url, email, '123456')).headers.get('set-auth-token');
    const api = apiFor(server.url, token);
    const { id: bikeId } = await api.bikes.claim.mutate({
      deviceId,
      name: 'Commuter',
      batteryWh: 500,
    });
    const send = (reports) =>
      postJson(
        `${server.url}/ingest`,
        reports.map((report) => ({ deviceId, ...report })),
      );
    return { email, token, api, bikeId, send, ...reportsFrom(Date.now()) };
  };
}
