import { range } from 'es-toolkit';
import { users } from '../../dev/github/accounts';
import { isEnrichmentRequest, LIST_REQUEST } from '../../dev/github/requestMatchers';
import { ThreadGenerator } from '../../dev/seed/ThreadGenerator';
import { storeConnectedAccount } from '../../dev/services/storeConnectedAccount';
import { clearRequests, DAY, environment, findRequests, github } from '../support/environment';
import {
  advanceClock,
  getNotification,
  getNotifications,
  launchConnectedApp,
  relaunchApp,
  runManualSync,
  startLaunch,
  store,
  waitForPoll,
  waitUntil,
} from '../support/headlessApp';

const SECOND_PAGE_REQUEST = /&page=2/;

function addThreads(threadCount) {
  return range(threadCount).map(() => github.addThread());
}

describe('paging', () => {
  test('stores every page', async () => {
    new ThreadGenerator(github, 1).addThreads(180);

    await launchConnectedApp();

    expect(getNotifications().filter(item => item.enrichmentStatus === 'complete')).toHaveLength(
      180,
    );
  });

  test('keeps at most 8 requests in flight', async () => {
    addThreads(500);
    github.traffic.latencyMs = 20;

    await launchConnectedApp();

    expect(github.traffic.maxInFlightCount).toBeLessThanOrEqual(8);
  });

  test('stores the first page while a later page is in flight', async () => {
    addThreads(60);
    github.traffic.holdResponses(SECOND_PAGE_REQUEST);
    await storeConnectedAccount(environment);

    await startLaunch();
    await waitUntil(() => getNotifications().length >= 50);

    expect(getNotifications()).toHaveLength(50);
  });

  test('completes a sync that the process did not finish', async () => {
    addThreads(60);
    const releaseResponses = github.traffic.holdResponses(SECOND_PAGE_REQUEST);
    await storeConnectedAccount(environment);
    await startLaunch();
    await waitUntil(() => getNotifications().length >= 50);
    environment.terminateProcess();
    releaseResponses();

    await relaunchApp();

    expect(getNotifications()).toHaveLength(60);
  });

  test('gives unread threads priority at the page limit', async () => {
    const oldestThread = github.addThread();
    addThreads(520).forEach(thread => thread.markRead());

    await launchConnectedApp();

    expect(getNotification(oldestThread)).toBeDefined();
    expect(store.getState().sync.isTruncated).toBe(true);
    expect(findRequests(LIST_REQUEST)).toHaveLength(10);
  });

  test('stores each thread once when activity shifts the pages', async () => {
    const [oldestThread] = addThreads(60);
    github.traffic.onRequest = ({ line }) =>
      SECOND_PAGE_REQUEST.test(line) &&
      oldestThread.comments.length === 0 &&
      oldestThread.addComment(users.mara);

    await launchConnectedApp();
    await waitForPoll();

    expect(
      getNotifications()
        .map(item => item.id)
        .sort(),
    ).toEqual(github.threads.map(thread => thread.id).sort());
  });
});

describe.each([false, true])(
  'a poll, with filtersConditionalListing=%s,',
  filtersConditionalListing => {
    beforeEach(() => {
      github.options.filtersConditionalListing = filtersConditionalListing;
    });

    test('costs one request and changes no thread on 304', async () => {
      addThreads(3);
      await launchConnectedApp();
      const previousNotifications = getNotifications();
      clearRequests();

      await waitForPoll();

      expect(github.traffic.requests.map(request => request.status)).toEqual([304]);
      expect(getNotifications()).toBe(previousNotifications);
    });

    test('enriches only the changed thread', async () => {
      const [changedThread] = addThreads(3);
      await launchConnectedApp();
      changedThread.addComment(users.tomas);
      clearRequests();

      await waitForPoll();

      expect(findRequests(isEnrichmentRequest).map(request => request.body.variables)).toEqual([
        { owner0: 'acme', name0: 'api', number0: changedThread.subject.number },
      ]);
    });
  },
);

describe('state from GitHub', () => {
  test.each([
    ['read', thread => thread.markRead()],
    ['archived', thread => thread.markDone()],
  ])('sets %s at a full sync', async (field, changeOnWeb) => {
    const thread = github.addThread();
    await launchConnectedApp();
    changeOnWeb(thread);

    await runManualSync();

    expect(getNotification(thread)[field]).toBe(true);
  });

  test('does not infer done from a listing with partial SSO results', async () => {
    const thread = github.addThread();
    await launchConnectedApp();
    github.threads = [];
    github.hasPartialSsoResults = true;

    await runManualSync();

    expect(getNotification(thread).archived).toBe(false);
  });

  test('does not infer done for a thread that fell between two pages', async () => {
    const threads = addThreads(60);
    await launchConnectedApp();
    github.traffic.onRequest = ({ line }) =>
      SECOND_PAGE_REQUEST.test(line) && threads.at(-1).markDone();

    await runManualSync();

    expect(getNotification(threads.at(-51)).archived).toBe(false);
  });

  test('clears an inferred done when the thread is listed again', async () => {
    const thread = github.addThread();
    await launchConnectedApp();
    github.threads = [];
    await runManualSync();

    github.threads = [thread];
    await runManualSync();

    expect(getNotification(thread).archived).toBe(false);
  });

  test('deletes only archived threads after 6 months without activity', async () => {
    const [activeThread, archivedThread] = addThreads(2);
    await launchConnectedApp();
    archivedThread.markDone();
    await advanceClock(190 * DAY);

    await runManualSync();

    expect(getNotifications().map(item => item.id)).toEqual([activeThread.id]);
  });
});
