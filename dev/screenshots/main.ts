import { readdirSync } from 'node:fs';
import path from 'node:path';
import { launchChromium } from '../browser/launchChromium';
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

async function captureScreenshots(namePattern: RegExp): Promise<void> {
  const browser = await launchChromium();
  const server = await startPreviewServer();
  for (const [name, runScenario] of findScenarios(namePattern)) {
    const reportFailure = (cause: unknown): void => {
      console.error(`${name}:`, cause);
      process.exitCode = 1;
    };
    server.previewGitHub.reset();
    const page = await browser.newPage({
      viewport: DEFAULT_VIEWPORT,
      deviceScaleFactor: 2,
      locale: 'en-GB',
    });
    page.on('pageerror', reportFailure);
    await page.goto(server.url);
    await runScenario(createScreenshotSession(page, server.previewGitHub.github)).catch(
      async (error: unknown) => {
        reportFailure(error);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'failures', `${name}.png`) });
      },
    );
    await page.close();
  }
  await browser.close();
  server.stop();
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}.`);
}

void captureScreenshots(new RegExp(process.argv[2] ?? '', 'i'));
