import { afterAll, afterEach, beforeAll } from 'vitest';
import { startWorld } from './world';

/** One world for a test file. Each test starts with no users, bikes or spent limits. */
export function worldPerFile(options) {
  let world;
  beforeAll(async () => {
    world = await startWorld(options);
  });
  afterEach(() => world.rows('with gone as (delete from users) delete from attempts'));
  afterAll(() => world.stop());
  return new Proxy(
    {},
    { get: (_, key) => world[key], set: (_, key, value) => Reflect.set(world, key, value) },
  );
}
