import { LIST_REQUEST, TOKEN_REQUEST } from '../../../dev/github/requestMatchers';
import { storeConnectedAccount } from '../../../dev/services/storeConnectedAccount';
import { unlockApp } from '../../../src/store/lock/unlockApp';
import { connectAccount } from '../../../src/store/session/connectAccount';
import { refreshInbox } from '../../../src/store/sync/refreshInbox';
import {
  clearRequests,
  device,
  environment,
  findRequests,
  github,
  HOUR,
  MINUTE,
} from '../../support/environment';
import {
  advanceClock,
  advanceSeconds,
  createStandaloneClient,
  getNotification,
  launchConnectedApp,
  relaunchApp,
  runManualSync,
  store,
  toggleThread,
  waitForResponses,
} from '../../support/headlessApp';
import { storeLockedAccount } from '../../support/storeLockedAccount';

const isUnauthorizedRequest = request => request.status === 401;

beforeEach(() => {
  github.options.tokensExpire = true;
});

function getSessionStatus() {
  return store.getState().session.status;
}

async function isStoredTokenValid() {
  const { accessToken } = await device.keychain.readCredentials();
  return github.authorization.getScopes(accessToken) !== null;
}

test('refreshes a token before its expiry', async () => {
  await launchConnectedApp();

  await advanceClock(8 * HOUR - MINUTE);

  expect(findRequests(TOKEN_REQUEST)).toHaveLength(1);
  expect(findRequests(isUnauthorizedRequest)).toEqual([]);
  expect(await isStoredTokenValid()).toBe(true);
});

test('two concurrent 401s cause one refresh', async () => {
  github.authorization.revokeToken(await storeConnectedAccount(environment));
  const client = createStandaloneClient();

  const responses = await Promise.all([
    client.sendRequest({ url: '/user' }),
    client.sendRequest({ url: '/notifications' }),
  ]);

  expect(findRequests(isUnauthorizedRequest)).toHaveLength(2);
  expect(findRequests(TOKEN_REQUEST)).toHaveLength(1);
  expect(responses.map(response => response.status)).toEqual([200, 200]);
});

test('a late 401 for an old token does not end a new session', async () => {
  await launchConnectedApp();
  github.authorization.revokeAllTokens();
  clearRequests();
  const releaseResponses = github.traffic.holdResponses(isUnauthorizedRequest);
  const sync = store.dispatch(refreshInbox());
  await waitForResponses(isUnauthorizedRequest);
  const accessToken = github.authorization.issuePersonalToken();
  await store.dispatch(connectAccount(store.getState().session.account, { accessToken }));

  releaseResponses();
  await sync;
  await environment.waitUntilIdle();

  expect(getSessionStatus()).toBe('active');
  expect(await device.keychain.readCredentials()).toEqual({ accessToken });
});

test.each([
  ['GitHub refuses the refresh token', () => github.authorization.revokeAllTokens()],
  ['the refreshed token gets a 401 too', () => github.traffic.addFault(LIST_REQUEST, 401)],
])('expires the session when %s', async (_description, changeServer) => {
  await launchConnectedApp();
  changeServer();

  await runManualSync();

  expect(findRequests(TOKEN_REQUEST)).toHaveLength(1);
  expect(getSessionStatus()).toBe('expired');
  expect(await device.keychain.listItems()).toEqual([]);
});

test.each(['connectionReset', 503, 404])(
  'keeps the session and its queue when the refresh fails with %s',
  async fault => {
    const thread = github.addThread();
    await launchConnectedApp();
    github.traffic.addFault(/^PATCH /, 401);
    github.traffic.addFault(TOKEN_REQUEST, fault);

    await toggleThread(thread, 'read');
    await advanceSeconds(4);

    expect(findRequests(TOKEN_REQUEST)).toHaveLength(1);
    expect(getSessionStatus()).toBe('active');
    expect(store.getState().sync.pendingCount).toBe(1);
  },
);

test('retries a failed keychain write when the app enters the background', async () => {
  await launchConnectedApp();
  device.keychain.isAvailable = false;
  await advanceClock(8 * HOUR);
  device.keychain.isAvailable = true;
  expect(await isStoredTokenValid()).toBe(false);

  device.appStatus.set('background');
  await environment.waitUntilIdle();

  expect(await isStoredTokenValid()).toBe(true);
});

describe('with the lock on and a keychain that prompts on a write', () => {
  beforeEach(async () => {
    await storeLockedAccount();
    await relaunchApp();
    await runUnlock();
    device.keychain.promptsOnProtectedWrite = true;
    device.biometrics.promptCount = 0;
  });

  async function runUnlock() {
    device.appStatus.set('active');
    await store.dispatch(unlockApp());
    await environment.waitUntilIdle();
  }

  test('a sync in the background neither prompts nor redeems the refresh token', async () => {
    device.appStatus.set('background');
    await advanceClock(8 * HOUR);

    await runManualSync();

    expect(device.biometrics.promptCount).toBe(0);
    expect(findRequests(TOKEN_REQUEST)).toEqual([]);
    expect(getSessionStatus()).toBe('active');
  });

  test('the unlock runs the deferred refresh and syncs', async () => {
    device.appStatus.set('background');
    await advanceClock(8 * HOUR);
    const thread = github.addThread({ title: 'New thread' });

    await runUnlock();

    expect(await isStoredTokenValid()).toBe(true);
    expect(getNotification(thread).title).toBe('New thread');
  });

  test('the next unlock retries a write whose prompt was canceled', async () => {
    device.biometrics.result.set('failure');
    await advanceClock(8 * HOUR);
    expect(await isStoredTokenValid()).toBe(false);
    device.appStatus.set('background');
    device.biometrics.result.set('success');

    await runUnlock();

    expect(await isStoredTokenValid()).toBe(true);
  });
});
