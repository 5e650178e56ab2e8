import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Returns Playwright launch options for CHROMIUM_PATH, or for the Chromium on PATH. */
export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find(existsSync);

  if (!executablePath) {
    throw new Error('No chromium executable on PATH. Install Chromium or set CHROMIUM_PATH.');
  }
  return { executablePath, args: ['--disable-quic'] };
}
