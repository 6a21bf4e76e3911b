import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** How to launch the machine's own Chromium. Exits with a plain message if there is none. */
export function launchOptions(...args: string[]): LaunchOptions {
  const chosen = process.env.CHROMIUM;
  const executablePath = (chosen ? [chosen] : CANDIDATES)
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null);
  if (!executablePath) {
    console.error(
      'Chromium is missing. Install it (on Debian: apt-get install chromium), or set CHROMIUM to the path of Chromium or Chrome.',
    );
    process.exit(1);
  }
  return { executablePath, args: ['--disable-quic', ...args] };
}
