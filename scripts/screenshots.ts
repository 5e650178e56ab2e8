/** Captures every screen and state. An argument, such as "390-dark", selects variants by name. */

import type { Browser } from '@playwright/test';
import { rmSync } from 'node:fs';
import { AppDriver } from '../dev/automation/AppDriver';
import { writeDatabaseFile } from '../dev/automation/browserStorage';
import { visitScreens } from '../dev/automation/visitScreens';
import { PRESSURE_UNITS } from '../src/utils/units';
import { runWithPreview } from './previewServer';

const OUTPUT_DIRECTORY = 'build/screenshots';

const DEVICES = [
  { name: '320', viewport: { width: 320, height: 640 } },
  { name: '390', viewport: { width: 390, height: 844 } },
  { name: '820', viewport: { width: 820, height: 1100 } },
  { name: 'large-text', viewport: { width: 360, height: 1600 }, fontScale: 2 },
];

const VARIANTS = DEVICES.flatMap(device =>
  (['light', 'dark'] as const).flatMap(colorScheme =>
    PRESSURE_UNITS.map(unit => ({
      ...device,
      colorScheme,
      unit,
      name: `${device.name}-${colorScheme}-${unit}`,
    })),
  ),
);

async function captureVariant(
  browser: Browser,
  baseURL: string,
  variant: (typeof VARIANTS)[number],
) {
  const { name, viewport, colorScheme, unit, fontScale } = variant;
  const directory = `${OUTPUT_DIRECTORY}/${name}`;
  rmSync(directory, { recursive: true, force: true });

  const page = await browser.newPage({ baseURL, viewport, colorScheme, deviceScaleFactor: 2 });
  const app = new AppDriver(page);
  let screenCount = 0;
  const captureScreen = async (screenName: string) => {
    screenCount += 1;
    const path = `${directory}/${String(screenCount).padStart(2, '0')}-${screenName}.png`;
    await page.screenshot({ path, animations: 'disabled' });
  };

  await visitScreens({ app, unit, fontScale, onScreen: captureScreen });
  await writeDatabaseFile(page, Buffer.from('This is not a database.'));
  await page.goto(`/?fontScale=${fontScale ?? 1}`);
  await app.getButton('Retry').waitFor();
  await captureScreen('storage-error');

  await page.close();
  console.log(`${directory}: ${screenCount} screenshots`);
}

void runWithPreview(async (browser, baseURL) => {
  const namePattern = new RegExp(process.argv[2] ?? '');
  for (const variant of VARIANTS.filter(({ name }) => namePattern.test(name))) {
    await captureVariant(browser, baseURL, variant);
  }
});
