import { screen } from '@testing-library/react-native';
import { TOKEN_REQUEST } from '../../dev/github/requestMatchers';
import {
  clearRequests,
  device,
  findRequests,
  github,
  MINUTE,
  SECOND,
} from '../support/environment';
import { expireSession } from '../support/renderedAccount';
import {
  advanceClock,
  answerDeviceCode,
  launchApp,
  launchConnectedApp,
  pressControl,
  runAction,
} from '../support/renderedApp';
import { getRow, queryInbox } from '../support/renderedInbox';

async function openConnectScreen() {
  await launchApp();
  await pressControl('Connect account');
  return github.authorization.deviceCodes.at(-1);
}

test('says on Welcome that the build has no client ID', async () => {
  device.githubConfig.clientId = null;

  await launchApp();

  expect(screen.getByText(/This build has no GitHub client ID/)).toBeOnTheScreen();
});

test('requests the notifications and repo scopes', async () => {
  const code = await openConnectScreen();

  expect(code.scopes).toEqual(['notifications', 'repo']);
});

test('copies the code and opens the verification page', async () => {
  const code = await openConnectScreen();

  await pressControl('Copy & open verification page');

  expect(device.clipboardText).toBe(code.userCode);
  expect(device.openedUrls).toEqual([`${github.webUrl}/login/device`]);
});

test('counts down to the expiry of the code', async () => {
  await openConnectScreen();

  await advanceClock(28 * SECOND);

  expect(screen.getByText('Expires in 14:32')).toBeOnTheScreen();
});

test('adds 5 seconds to the polling interval after slow_down', async () => {
  const code = await openConnectScreen();
  code.lastPolledAt = github.getTime() + 4 * SECOND;
  await advanceClock(5 * SECOND);
  clearRequests();

  await advanceClock(9 * SECOND);
  expect(findRequests(TOKEN_REQUEST)).toHaveLength(0);
  await advanceClock(SECOND);
  expect(findRequests(TOKEN_REQUEST)).toHaveLength(1);
});

test('reports a denied request', async () => {
  await openConnectScreen();

  await answerDeviceCode('denied');

  expect(screen.getByText('Access was denied')).toBeOnTheScreen();
});

test('offers a new code after the expiry', async () => {
  await openConnectScreen();
  await advanceClock(15 * MINUTE);
  expect(screen.getByText('The code expired')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(screen.getByText(github.authorization.deviceCodes[1].userCode)).toBeOnTheScreen();
});

test('reports a missing network', async () => {
  device.isOnline.set(false);

  await openConnectScreen();

  expect(screen.getByText('Can’t reach GitHub')).toBeOnTheScreen();
});

test('reports an OAuth app without device flow', async () => {
  github.authorization.isDeviceFlowEnabled = false;

  await openConnectScreen();

  expect(screen.getByText('This build can’t connect')).toBeOnTheScreen();
});

test('keeps polling after a request fails in the background', async () => {
  await openConnectScreen();
  await runAction(() => device.appStatus.set('background'));
  github.traffic.addFault(TOKEN_REQUEST, 'connectionReset', 1);
  await answerDeviceCode('approved');

  await runAction(() => device.appStatus.set('active'));
  await advanceClock(5 * SECOND);

  expect(queryInbox()).toBeOnTheScreen();
});

test('stops polling when the user goes back', async () => {
  await openConnectScreen();

  await pressControl('Back');
  await advanceClock(MINUTE);

  expect(findRequests(TOKEN_REQUEST)).toHaveLength(0);
});

test('treats an unavailable keychain as signed out', async () => {
  await launchConnectedApp();
  device.keychain.isAvailable = false;

  await launchApp();

  expect(screen.getByRole('button', { name: 'Connect account' })).toBeOnTheScreen();
});

test('returns to the cached inbox after an expired session is reconnected', async () => {
  github.addThread({ title: 'Cached thread' });
  await launchConnectedApp();
  await expireSession();

  await pressControl('Session expired – reconnect');
  await answerDeviceCode('approved');

  expect(getRow('Cached thread')).toBeOnTheScreen();
  expect(screen.queryByText('Session expired – reconnect')).toBeNull();
});
