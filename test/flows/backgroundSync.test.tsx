import { bots, users } from '../../dev/github/accounts';
import { LIST_REQUEST, MUTATION_REQUEST } from '../../dev/github/requestMatchers';
import { disconnectAccount } from '../../src/store/session/disconnectAccount';
import { saveSettings } from '../../src/store/settings/settingsThunks';
import {
  clearRequests,
  clock,
  device,
  environment,
  findRequests,
  github,
  MINUTE,
} from '../support/environment';
import {
  launchConnectedApp,
  relaunchApp,
  startProcess,
  store,
  toggleThread,
  waitForResponses,
} from '../support/headlessApp';
import { storeLockedAccount } from '../support/storeLockedAccount';

function addFinding() {
  return github.addThread({ title: '[High] Prototype pollution', author: bots.snyk });
}

function getDeliveredTitles() {
  return device.alertNotifier.delivered.get().map(notification => notification.title);
}

function closeApp() {
  environment.terminateProcess();
  device.appStatus.set('background');
  clock.advance(20 * MINUTE);
}

/** The system starts a new process, with no user interface, for the task. */
async function runTaskInNewProcess() {
  closeApp();
  clearRequests();
  startProcess();
  await device.backgroundScheduler.runRegisteredTask();
}

test('notifies of a new alert once', async () => {
  await launchConnectedApp();
  closeApp();
  addFinding();

  await runTaskInNewProcess();
  await runTaskInNewProcess();

  expect(getDeliveredTitles()).toEqual(['1 new security alert']);
});

test.each([
  [true, ['1 new request for you']],
  [false, []],
])(
  'with notifiesHumanRequests=%s, a new request notifies %j',
  async (notifiesHumanRequests, expectedTitles) => {
    await launchConnectedApp();
    await store.dispatch(saveSettings({ notifiesHumanRequests }));
    closeApp();
    const thread = github.addThread().requestReview(users.mara);

    await runTaskInNewProcess();
    thread.addComment(bots.codecov);
    await runTaskInNewProcess();

    expect(getDeliveredTitles()).toEqual(expectedTitles);
  },
);

test("never notifies of the first sync's backlog", async () => {
  addFinding();
  github.addThread().requestReview(users.mara);
  await launchConnectedApp();
  await store.dispatch(saveSettings({ notifiesHumanRequests: true }));

  await runTaskInNewProcess();

  expect(getDeliveredTitles()).toEqual([]);
});

test('ends after one request on 304', async () => {
  github.addThread();
  await launchConnectedApp();

  await runTaskInNewProcess();

  expect(github.traffic.requests.map(request => request.status)).toEqual([304]);
});

test('sets the badge to the unread count of Humans', async () => {
  github.addThread();
  await launchConnectedApp();
  github.addThread();
  github.addThread({ author: bots.renovate });

  await runTaskInNewProcess();

  expect(device.alertNotifier.badgeCount).toBe(2);
});

test('ends without a request or a sign-out when the token is unavailable', async () => {
  await launchConnectedApp();
  device.keychain.isAvailable = false;

  await runTaskInNewProcess();

  expect(github.traffic.requests).toEqual([]);
  device.keychain.isAvailable = true;
  await relaunchApp();
  expect(store.getState().session.status).toBe('active');
});

test('waits for a foreground sync and does not repeat it', async () => {
  await launchConnectedApp();
  clearRequests();
  const releaseResponses = github.traffic.holdResponses(LIST_REQUEST);
  clock.advance(5 * MINUTE);
  addFinding();
  await waitForResponses(LIST_REQUEST);

  const pendingTask = device.backgroundScheduler.runRegisteredTask();
  releaseResponses();
  await pendingTask;

  expect(findRequests(LIST_REQUEST)).toHaveLength(1);
  expect(getDeliveredTitles()).toHaveLength(1);
});

test('sends a queued toggle', async () => {
  const thread = github.addThread();
  await launchConnectedApp();
  await toggleThread(thread, 'archive');

  await runTaskInNewProcess();

  expect(thread.done).toBe(true);
});

test('reports a toggle that GitHub refused in the background at the next launch', async () => {
  const thread = github.addThread({ title: 'Retry payments' });
  await launchConnectedApp();
  await toggleThread(thread, 'archive');
  github.traffic.addFault(MUTATION_REQUEST, 422);
  await runTaskInNewProcess();
  environment.terminateProcess();

  device.appStatus.set('active');
  await relaunchApp();

  expect(store.getState().toast.current.message).toMatch(
    'GitHub couldn’t archive “Retry payments”',
  );
});

test('ends without a prompt when the lock protects the token', async () => {
  await launchConnectedApp();
  await storeLockedAccount();

  await runTaskInNewProcess();

  expect(device.biometrics.promptCount).toBe(0);
  expect(github.traffic.requests).toEqual([]);
});

test('is unregistered by a disconnect', async () => {
  await launchConnectedApp();

  await store.dispatch(disconnectAccount());

  expect(device.backgroundScheduler.isRegistered).toBe(false);
});
