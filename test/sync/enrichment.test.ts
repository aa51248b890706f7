import { bots, users } from '../../dev/github/accounts';
import { isEnrichmentRequest } from '../../dev/github/requestMatchers';
import { clearRequests, findRequests, github } from '../support/environment';
import {
  getNotification,
  getNotifications,
  launchConnectedApp,
  runManualSync,
  store,
  waitForPoll,
} from '../support/headlessApp';

test.each([
  ['a null subject URL', { apiPath: null }, null],
  ['a subject URL without a number', { apiPath: '/repos/acme/api/pulls' }, null],
  ['an unknown type', { type: 'Hologram' }, null],
  ['an unknown reason', { reason: 'quantum_ping' }, 'mara-v'],
  ['a deleted author', { author: null }, 'ghost'],
  ['a deleted repository', { repo: 'acme/gone', access: 'repositoryDeleted' }, null],
  ['a forbidden repository', { repo: 'acme/secret', access: 'forbidden' }, null],
  ['a renamed repository', { repo: 'acme/old', renamedTo: 'acme/new' }, 'mara-v'],
  [
    'a commit in a renamed repository',
    { type: 'Commit', repo: 'acme/old', renamedTo: 'acme/new' },
    'mara-v',
  ],
  [
    'a repository named "comments"',
    { type: 'Release', repo: 'acme/comments', author: bots.actions },
    'github-actions[bot]',
  ],
  [
    'GraphQL and SQL syntax in its text',
    { repo: 'acme/a") { id }', title: "'); DROP TABLE notifications; --" },
    'mara-v',
  ],
])(
  'stores a thread with %s and the rest of its batch',
  async (_name, input, expectedActorLogin) => {
    const unusualThread = github.addThread(input);
    const ordinaryThread = github.addThread({ author: users.tomas });

    await launchConnectedApp();

    expect(getNotification(unusualThread)).toMatchObject({
      title: unusualThread.subject.title,
      actorLogin: expectedActorLogin,
    });
    expect(getNotification(ordinaryThread).actorLogin).toBe('tomas-k');
    expect(store.getState().sync.lastError).toBeNull();
  },
);

test('skips malformed entries and stores the rest of the page', async () => {
  github.rawListingEntries = [null, { id: 7 }, { id: '8', updated_at: 'yesterday' }];
  const thread = github.addThread();

  await launchConnectedApp();

  expect(getNotifications().map(item => item.id)).toEqual([thread.id]);
});

describe('after a failed enrichment', () => {
  let thread;

  beforeEach(async () => {
    thread = github.addThread({ author: bots.renovate });
    github.traffic.addFault(isEnrichmentRequest, 500, 1);
    await launchConnectedApp();
  });

  test('the thread has an unknown actor', () => {
    expect(getNotification(thread)).toMatchObject({ actorLogin: null, lane: 'humans' });
  });

  test('a poll that receives 304 retries it', async () => {
    await waitForPoll();

    expect(getNotification(thread).actorLogin).toBe('renovate[bot]');
  });
});

test.each([
  ['a poll', 0, waitForPoll],
  ['pull-to-refresh', 1, runManualSync],
])('%s sends %i queries for a forbidden subject', async (_name, expectedCount, runSync) => {
  github.addThread({ access: 'forbidden' });
  await launchConnectedApp();
  clearRequests();

  await runSync();

  expect(findRequests(isEnrichmentRequest)).toHaveLength(expectedCount);
});
