import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../browser/launchChromium';
import { startBundler } from '../server/startBundler';
import { startPreviewServer } from '../server/startPreviewServer';
import {
  createScreenshotSession,
  DEFAULT_VIEWPORT,
  OUTPUT_DIRECTORY,
  type Scenario,
} from './ScreenshotSession';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** Every export of a file in `scenarios/` is a scenario, named `file/export`. */
function findScenarios(namePattern: RegExp): [string, Scenario][] {
  return readdirSync(SCENARIO_DIRECTORY)
    .flatMap(fileName =>
      Object.entries<Scenario>(require(path.join(SCENARIO_DIRECTORY, fileName))).map(
        ([exportName, scenario]): [string, Scenario] => [
          `${path.parse(fileName).name}/${exportName}`,
          scenario,
        ],
      ),
    )
    .filter(([name]) => namePattern.test(name));
}

/** Each scenario has its own server and page, so that several can run at once. */
async function captureScenario(
  browser: Browser,
  bundlerUrl: string,
  [name, runScenario]: [string, Scenario],
): Promise<void> {
  const reportFailure = (cause: unknown): void => {
    console.error(`${name}:`, cause);
    process.exitCode = 1;
  };
  const server = await startPreviewServer(bundlerUrl);
  const page = await browser.newPage({
    viewport: DEFAULT_VIEWPORT,
    deviceScaleFactor: 2,
    locale: 'en-GB',
  });
  page.on('pageerror', reportFailure);
  try {
    await page.goto(server.url);
    await runScenario(createScreenshotSession(page, server.previewGitHub.github));
  } catch (error) {
    reportFailure(error);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'failures', `${name}.png`) });
  }
  await page.close();
  server.stop();
}

async function captureScreenshots(namePattern: RegExp): Promise<void> {
  const browser = await launchChromium();
  const bundler = await startBundler({ watchesFiles: false });
  const limitConcurrency = pLimit(Math.max(availableParallelism() - 1, 1));
  await Promise.all(
    findScenarios(namePattern).map(scenario =>
      limitConcurrency(() => captureScenario(browser, bundler.url, scenario)),
    ),
  );
  await browser.close();
  bundler.stop();
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}.`);
}

void captureScreenshots(new RegExp(process.argv[2] ?? '', 'i'));
