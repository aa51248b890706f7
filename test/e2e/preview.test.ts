import { launchChromium } from '../../dev/browser/launchChromium';
import { connectAccount, selectLane } from '../../dev/browser/previewActions';
import { startPreviewServer } from '../../dev/server/startPreviewServer';

// The flows share one file because they share one bundler, whose start dominates their duration.

let server;
let browser;
let page;
let consoleErrors;

beforeAll(async () => {
  browser = await launchChromium();
  server = await startPreviewServer(0);
}, 600_000);

afterAll(async () => {
  await browser?.close();
  server?.stop();
});

beforeEach(async () => {
  server.previewGitHub.reset();
  const context = await browser.newContext({ viewport: { width: 390, height: 844 } });
  context.setDefaultTimeout(60_000);
  page = await context.newPage();
  consoleErrors = [];
  page.on('console', message => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', error => consoleErrors.push(error.message));
  await page.goto(server.url);
});

afterEach(async () => {
  await page.context().close();
  expect(consoleErrors).toEqual([]);
});

test('connects and fills all three lanes', async () => {
  await connectAccount(page);

  await page.getByText('Retry card payments after a gateway timeout').waitFor();
  await selectLane(page, 'AI');
  await page.getByText('Page through the audit log').waitFor();
  await selectLane(page, 'Bots');
  await page.getByText('Redesign the billing page').waitFor();
  expect(await page.getByRole('tab', { name: /\d+ unread/ }).count()).toBe(3);
});
