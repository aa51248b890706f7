import { launchChromium } from '../../dev/browser/launchChromium';
import {
  clickControl,
  connectAccount,
  getButton,
  longPressRow,
  selectLane,
  swipeRow,
  waitForFirstSync,
} from '../../dev/browser/previewActions';
import { agents } from '../../dev/github/accounts';
import { ThreadGenerator } from '../../dev/seed/ThreadGenerator';
import { startBundler } from '../../dev/server/startBundler';
import { startPreviewServer } from '../../dev/server/startPreviewServer';

// The flows share one file because they share one bundler, whose start dominates their duration.

let bundler;
let server;
let browser;
let page;
let consoleErrors;

beforeAll(async () => {
  browser = await launchChromium();
  bundler = await startBundler({ watchesFiles: false });
}, 600_000);

afterAll(async () => {
  await browser?.close();
  bundler?.stop();
});

beforeEach(async () => {
  server = await startPreviewServer(bundler.url);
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
  server.stop();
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

  beforeEach(async () => {
    await connectAccount(page);
    // The alert banner moves the rows when the sync ends.
    await waitForFirstSync(page);
  });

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

describe('archiving the merged and closed items of AI among 500 threads', () => {
  const AGENT_LOGINS = Object.values(agents).map(agent => agent.login);
  let github;
  let expectedIds;

  /** In AI: an agent opened it, and no person commented. */
  function isFinishedAgentThread({ subject, comments }) {
    return (
      ['merged', 'closed'].includes(subject.state) &&
      AGENT_LOGINS.includes(subject.author.login) &&
      comments.every(comment => comment.author.type === 'Bot')
    );
  }

  async function readFilterCounts() {
    await getButton(page, /^Filter: /).click();
    await page.getByRole('radio', { name: 'Active' }).waitFor();
    const texts = await page.getByRole('radio').allInnerTexts();
    await page.getByRole('radio', { name: 'Active' }).click();
    return Object.fromEntries(
      texts.map(text => text.split('\n')).map(([name, count]) => [name, Number(count)]),
    );
  }

  /** Six gestures. */
  async function archiveFinishedItems() {
    await selectLane(page, 'AI');
    await getButton(page, 'Search').click();
    await page.getByRole('checkbox', { name: 'Merged or closed' }).click();
    await longPressRow(page, / #\d+$/);
    await getButton(page, 'Select all').click();
    await getButton(page, 'Archive').click();
  }

  beforeEach(async () => {
    ({ github } = server.previewGitHub);
    github.threads = [];
    new ThreadGenerator(github, 3).addThreads(500);
    expectedIds = github.threads.filter(isFinishedAgentThread).map(thread => thread.id);
    await connectAccount(page);
    await waitForFirstSync(page);
  });

  test('marks exactly those threads done on GitHub', async () => {
    const counts = await readFilterCounts();

    await archiveFinishedItems();

    while (github.threads.filter(thread => thread.done).length < expectedIds.length) {
      await page.waitForResponse(response => response.request().method() === 'DELETE');
    }
    expect(github.threads.filter(thread => thread.done).map(thread => thread.id)).toEqual(
      expectedIds,
    );
    await getButton(page, 'Cancel').click();
    expect(await readFilterCounts()).toEqual({
      ...counts,
      Active: counts.Active - expectedIds.length,
      Archived: counts.Archived + expectedIds.length,
    });
  });

  test('is reversed by Undo', async () => {
    const counts = await readFilterCounts();
    await archiveFinishedItems();

    await getButton(page, 'Undo').click();

    await clickControl(page, 'Advance clock 5 minutes');
    await getButton(page, 'Cancel').click();
    expect(await readFilterCounts()).toEqual(counts);
    expect(github.threads.filter(thread => thread.done)).toEqual([]);
  });
});
