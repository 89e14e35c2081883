import { launchChromium, openApp } from '../__tests__/support/browser';
import { showcase } from '../__tests__/support/showcase';
import { startWorld } from '../__tests__/support/world';

async function main() {
  const [world, browser] = await Promise.all([startWorld(), launchChromium()]);
  const { owner, bikeId, overspeedId, steal } = await showcase(world, {
    email: 'owner@example.com',
  });
  const pictures = [];
  async function shoot(path, readyText, colorScheme) {
    const app = await openApp(browser, world, {
      user: owner,
      path,
      colorScheme,
      deviceScaleFactor: 1.5,
    });
    await app.see(readyText);
    await app.page.waitForLoadState('networkidle');
    pictures.push((await app.page.screenshot()).toString('base64'));
    await app.context.close();
  }
  await shoot(`/bikes/${bikeId}`, 'Home', 'light');
  await shoot('/alerts', 'Left Home', 'dark');
  await shoot(`/alerts/${overspeedId}`, 'Time over', 'light');
  await shoot(`/bikes/${bikeId}/trips`, 'By week', 'dark');
  const incidentId = await steal();
  await shoot(`/alerts/${incidentId}`, 'Acknowledge', 'light');

  const page = await browser.newPage({ viewport: { width: 2046, height: 832 } });
  const frames = pictures.map(
    (png) => `<img width=390 style="border-radius:16px" src="data:image/png;base64,${png}">`,
  );
  await page.setContent(
    `<body style="margin:16px;display:flex;gap:16px;background:#94a3b8">${frames.join('')}`,
  );
  await page.screenshot({ path: 'docs/screens.png' });
  await Promise.all([browser.close(), world.stop()]);
}

void main();
