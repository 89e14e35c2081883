import { expect, test } from 'vitest';
import { phoneOf } from '../support/client';
import { worldPerFile } from '../support/world-per-file';

const world = worldPerFile();

test.each([
  ['above 3 km/h with the ignition on', [[0, 3.1, true]], 'riding'],
  ['at 3 km/h', [[0, 3, true]], 'parked'],
  ['moving with the ignition off', [[0, 20, false]], 'parked'],
  [
    'ignition off after riding',
    [
      [0, 20, true],
      [5, 0, false],
    ],
    'parked',
  ],
  [
    '299 s at a standstill',
    [
      [0, 20, true],
      [299, 0, true],
    ],
    'riding',
  ],
  [
    '300 s at a standstill',
    [
      [0, 20, true],
      [300, 0, true],
    ],
    'parked',
  ],
])('%s', async (_what, reports, state) => {
  const bike = await world.newBike();
  await bike.send(reports.map(([second, kph, ignition]) => bike.moving(second, kph, { ignition })));
  expect(await bike.state()).toBe(state);
});

test('silence parks after 5 minutes and is Offline after 15, once, across a restart', async () => {
  const bike = await world.newBike();
  const phone = await phoneOf(bike.owner);
  await bike.send(bike.moving(0, 20));
  await world.restart();
  const states = [];
  for (const seconds of [299, 1, 599, 1, 9000]) {
    await world.advance(seconds);
    states.push(await bike.state());
  }
  expect(states).toEqual(['riding', 'parked', 'parked', 'offline', 'offline']);
  expect(await phone.take()).toMatchObject([
    { alert: { type: 'offline', lastKnownPosition: true } },
  ]);
});

test('even a duplicate is contact, and re-arms the offline alert', async () => {
  const bike = await world.newBike();
  for (const expected of [1, 2]) {
    await bike.send(bike.parked(0));
    expect(await bike.state()).toBe('parked');
    await world.advance(900);
    expect(await bike.alerts('offline')).toHaveLength(expected);
  }
});

test('a bike that never reported is not Offline', async () => {
  const bike = await world.newBike();
  await world.advance(9000);
  expect(await bike.live()).toMatchObject({
    bike: { lastContactAt: null, silent: false },
    position: null,
  });
  expect(await bike.alerts()).toEqual([]);
});

test('the server’s own downtime is not the tracker’s silence', async () => {
  const [heard, gone] = [await world.newBike(), await world.newBike()];
  await Promise.all([heard.send({}), gone.send({})]);
  world.now += 3_600_000;
  await world.restart();
  await world.advance(359);
  expect(await gone.alerts()).toEqual([]);
  await heard.send({});
  await world.advance(1);
  expect([await heard.state(), await gone.state()]).toEqual(['parked', 'offline']);
});
