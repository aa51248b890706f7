import type * as PlaywrightModule from 'playwright-core';
import which from 'which';
import { requireWithNode } from '../requireWithNode';

const { chromium }: typeof PlaywrightModule = requireWithNode('playwright-core');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(): Promise<PlaywrightModule.Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set.`,
    );
  }
  return chromium.launch({ executablePath });
}
