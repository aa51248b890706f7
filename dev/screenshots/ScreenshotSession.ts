import path from 'node:path';
import type { Page } from 'playwright-core';
import type { FakeGitHub } from '../github/FakeGitHub';

export const OUTPUT_DIRECTORY = 'build/screenshots';
export const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Longer than the app's animations. */
const SETTLE_DELAY_MS = 350;

export interface ScreenshotSession {
  page: Page;
  github: FakeGitHub;
  /** Saves the current state in both themes and both sizes. */
  captureState(stateName: string): Promise<void>;
}

/** Starts on Welcome with the seeded inbox on the server. */
export type Scenario = (session: ScreenshotSession) => Promise<void>;

export function createScreenshotSession(page: Page, github: FakeGitHub): ScreenshotSession {
  return {
    page,
    github,
    async captureState(stateName) {
      for (const viewport of [SMALL_VIEWPORT, DEFAULT_VIEWPORT]) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, `${stateName}.${colorScheme}.${viewport.width}.png`),
          });
        }
      }
    },
  };
}
