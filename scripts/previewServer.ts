import { chromium, type Browser } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/chromium.mts';

/** Serves a production build of the browser app on localhost for the duration of `task`. */
export async function runWithPreview(
  task: (browser: Browser, baseURL: string) => Promise<void>,
): Promise<void> {
  const { build, preview } = await import('vite');
  const config = {
    root: 'dev',
    logLevel: 'warn',
  } as const;
  await build(config);

  const server = await preview({ ...config, preview: { port: 0 } });
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    await task(browser, String(server.resolvedUrls?.local[0]));
  } finally {
    await browser.close();
    await server.close();
  }
}
