import { afterAll, afterEach, beforeAll, test } from 'vitest';
import { launchChromium, openApp } from './browser';
import { findChromium } from './prerequisites.mts';
import { worldPerFile } from './world-per-file';

export const browserTest = test.skipIf(!findChromium());

/** The web build in Chromium, against a real server. */
export function browserPerFile({ args = () => [], env } = {}) {
  const world = worldPerFile({ env });
  let browser;
  beforeAll(async () => {
    browser = await launchChromium(await args());
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    world.now = Math.floor(Date.now() / 1000) * 1000;
  });
  afterAll(() => browser.close());
  return { world, open: (options) => openApp(browser, world, options) };
}
