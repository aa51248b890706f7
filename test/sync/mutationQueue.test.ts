import { users } from '../../dev/github/accounts';
import { API_REQUEST, MUTATION_REQUEST } from '../../dev/github/requestMatchers';
import {
  device,
  environment,
  findRequests,
  getAcceptedMutations,
  github,
  MINUTE,
} from '../support/environment';
import {
  advanceClock,
  advanceSeconds,
  getNotification,
  launchConnectedApp,
  relaunchApp,
  runManualSync,
  store,
  toggleThread,
} from '../support/headlessApp';

let thread;
let secondThread;

beforeEach(async () => {
  thread = github.addThread();
  secondThread = github.addThread();
  await launchConnectedApp();
});

test.each([
  ['offline', () => device.isOnline.set(false)],
  ['on Wi-Fi without internet', () => github.traffic.addFault(API_REQUEST, 'connectionReset')],
  ['behind a captive portal', () => github.traffic.addFault(API_REQUEST, 'captivePortal')],
])('sends toggles made %s in order after a relaunch', async (_name, interruptNetwork) => {
  interruptNetwork();
  await toggleThread(secondThread, 'archive');
  await toggleThread(thread, 'mute');
  await toggleThread(thread, 'read');
  await advanceSeconds(6);
  environment.terminateProcess();
  device.isOnline.set(true);
  github.traffic.clearFaults();

  await relaunchApp();
  await advanceSeconds(2);

  expect(getAcceptedMutations()).toEqual([
    `DELETE ${secondThread.id}`,
    `PUT ${thread.id}`,
    `PATCH ${thread.id}`,
  ]);
});

test('sends at most one write per second', async () => {
  await toggleThread(thread, 'read');
  await toggleThread(secondThread, 'read');
  expect(getAcceptedMutations()).toHaveLength(1);

  await advanceSeconds(1);

  expect(getAcceptedMutations()).toHaveLength(2);
});

test('delays an archive for 5 seconds', async () => {
  await toggleThread(thread, 'archive');
  await advanceSeconds(4);
  expect(thread.done).toBe(false);

  await advanceSeconds(1);

  expect(thread.done).toBe(true);
});

test('sends a delayed archive when the app enters the background', async () => {
  await toggleThread(thread, 'archive');

  device.appStatus.set('background');
  await environment.waitUntilIdle();

  expect(thread.done).toBe(true);
});

test('does not cancel a queued read when the thread is marked unread', async () => {
  device.isOnline.set(false);
  await toggleThread(thread, 'read');
  await toggleThread(thread, 'unread');

  device.isOnline.set(true);
  await advanceSeconds(2);

  expect(getAcceptedMutations()).toEqual([`PATCH ${thread.id}`]);
});

test('cancels an unsent mute with its unmute', async () => {
  device.isOnline.set(false);
  await toggleThread(thread, 'mute');

  await toggleThread(thread, 'unmute');

  expect(store.getState().sync.pendingCount).toBe(0);
});

test('sends a mute that follows a mention which ended the previous mute', async () => {
  await toggleThread(thread, 'mute');
  thread.addComment(users.tomas, '@sam-dev ping');
  await runManualSync();

  await toggleThread(thread, 'mute');
  await advanceSeconds(3);

  expect(thread.ignored).toBe(true);
});

test('sends the unmute after a mute whose response was lost', async () => {
  github.traffic.addFault(MUTATION_REQUEST, 'lostResponse', 1);
  await toggleThread(thread, 'mute');
  expect(thread.ignored).toBe(true);

  await toggleThread(thread, 'unmute');
  await advanceSeconds(7);

  expect(thread.ignored).toBe(false);
});

test.each([
  ['archive', false],
  ['archive', true],
  ['read', false],
  ['read', true],
])(
  'does not let %s, queued with isOnline=%s, dismiss an unseen mention',
  async (name, isOnline) => {
    device.isOnline.set(isOnline);
    thread.addComment(users.tomas, '@sam-dev one more thing');
    await toggleThread(thread, name);

    device.isOnline.set(true);
    await advanceSeconds(6);

    expect(getAcceptedMutations()).toEqual([]);
    expect(getNotification(thread)).toMatchObject({ archived: false, read: false });
  },
);

test('does not let an archive dismiss a mention that arrives while it waits in the queue', async () => {
  await toggleThread(secondThread, 'archive');
  await toggleThread(thread, 'archive');
  await advanceSeconds(5);

  thread.addComment(users.tomas, '@sam-dev one more thing');
  await advanceSeconds(1);

  expect(getAcceptedMutations()).toEqual([`DELETE ${secondThread.id}`]);
  expect(getNotification(thread)).toMatchObject({ archived: false, actorLogin: 'tomas-k' });
});

test('keeps the queue after a 401 and drains it after reconnecting', async () => {
  github.traffic.addFault(MUTATION_REQUEST, 401, 1);
  await toggleThread(thread, 'mute');
  await advanceClock(10 * MINUTE);
  expect(thread.ignored).toBe(false);

  await launchConnectedApp();

  expect(thread.ignored).toBe(true);
});

test('keeps the queue during a rate limit and drains it at the reset', async () => {
  github.traffic.addFault(MUTATION_REQUEST, 'rateLimit', 1);
  await toggleThread(thread, 'mute');
  await advanceClock(9 * MINUTE);
  expect(thread.ignored).toBe(false);

  await advanceClock(MINUTE);

  expect(thread.ignored).toBe(true);
});

test('reverts after a server error and two retries', async () => {
  github.traffic.addFault(MUTATION_REQUEST, 500);

  await toggleThread(thread, 'read');
  await advanceSeconds(10);

  expect(findRequests(MUTATION_REQUEST)).toHaveLength(3);
  expect(getNotification(thread).read).toBe(false);
});

test('reverts only the field of the refused mutation', async () => {
  github.traffic.addFault(/^PUT /, 422);
  device.isOnline.set(false);
  await toggleThread(thread, 'mute');
  await toggleThread(thread, 'read');

  device.isOnline.set(true);
  await advanceSeconds(2);

  expect(getNotification(thread)).toMatchObject({ muted: false, read: true });
});

test('archives a thread of a deleted repository', async () => {
  thread.subject.access = 'repositoryDeleted';

  await toggleThread(thread, 'archive');
  await advanceSeconds(5);
  await runManualSync();

  expect(findRequests(MUTATION_REQUEST).map(request => request.status)).toEqual([404]);
  expect(getNotification(thread).archived).toBe(true);
});
