import { launchChromium } from '../../dev/browser/launchChromium';
import { connectAccount, getButton, selectLane, swipeRow } from '../../dev/browser/previewActions';
import { startPreviewServer } from '../../dev/server/startPreviewServer';

// The flows share one file because they share one bundler, whose start dominates their duration.

let server;
let browser;
let page;
let consoleErrors;

beforeAll(async () => {
  browser = await launchChromium();
  server = await startPreviewServer();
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

describe('a pointer drag', () => {
  const TITLE = 'Date picker loses focus on Android';

  function waitForMutation(method) {
    return page.waitForResponse(response => response.request().method() === method);
  }

  function getServerThread() {
    return server.previewGitHub.github.threads.find(thread => thread.subject.title === TITLE);
  }

  beforeEach(() => connectAccount(page));

  test('to the right marks the thread read on GitHub', async () => {
    await Promise.all([waitForMutation('PATCH'), swipeRow(page, TITLE, 140)]);

    expect(getServerThread().unread).toBe(false);
    expect(await page.getByRole('dialog').count()).toBe(0);
  });

  test('to the left reveals Archive, which marks the thread done on GitHub', async () => {
    await swipeRow(page, TITLE, -200);
    await Promise.all([waitForMutation('DELETE'), getButton(page, 'Archive').click()]);

    expect(getServerThread().done).toBe(true);
    expect(await page.getByText(TITLE).count()).toBe(0);
  });
});
