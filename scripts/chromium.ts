import {execSync} from 'node:child_process';

import {chromium} from 'playwright-core';

/** Opens the system's Chromium, or the one that CHROMIUM names, on a profile folder. */
export const launchChromium = (profile: string) =>
  chromium.launchPersistentContext(profile, {
    executablePath:
      process.env.CHROMIUM ??
      execSync('command -v chromium', {encoding: 'utf8'}).trim(),
    viewport: {width: 1280, height: 800},
    args: ['--disable-gpu', '--disable-quic'],
  });
