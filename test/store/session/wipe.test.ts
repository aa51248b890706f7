import { isEnrichmentRequest, LIST_REQUEST } from '../../../dev/github/requestMatchers';
import { rootReducer } from '../../../src/store/rootReducer';
import { disconnectAccount } from '../../../src/store/session/disconnectAccount';
import { saveSettings } from '../../../src/store/settings/settingsThunks';
import { refreshInbox } from '../../../src/store/sync/refreshInbox';
import { clearRequests, device, environment, github } from '../../support/environment';
import {
  launchConnectedApp,
  relaunchApp,
  store,
  toggleThread,
  waitForResponses,
} from '../../support/headlessApp';
import { exportDatabaseBytes, getStoredSettings, getTableNames } from '../../support/storedData';

const ROW_TEXTS = ['Confidential title', 'acme/confidential', 'sam-dev'];

let accessToken;

beforeEach(async () => {
  github.options.tokensExpire = true;
  for (let index = 0; index < 40; index++) {
    github.addThread({ title: 'Confidential title', repo: 'acme/confidential' });
  }
  accessToken = await launchConnectedApp();
  await store.dispatch(saveSettings({ appearance: 'dark' }));
});

async function runDisconnect() {
  await store.dispatch(disconnectAccount());
  await environment.waitUntilIdle();
}

async function findRowTexts() {
  const bytes = await exportDatabaseBytes();
  return ROW_TEXTS.filter(text => bytes.includes(text));
}

test('leaves no row text in the bytes of the database', async () => {
  expect(await findRowTexts()).toEqual(ROW_TEXTS);

  await runDisconnect();

  expect(await findRowTexts()).toEqual([]);
});

test('drops a table that the migrations do not name, without deleting the file', async () => {
  environment.sqliteDatabase.exec('CREATE TABLE "other ""table" (value TEXT)');
  const deleteFile = jest.spyOn(environment.connection, 'deleteFile');

  await runDisconnect();

  expect(getTableNames()).toEqual([]);
  expect(deleteFile).not.toHaveBeenCalled();
});

test('clears the settings', async () => {
  await runDisconnect();

  expect(getStoredSettings()).toEqual([]);
});

test('clears the image cache', async () => {
  await runDisconnect();

  expect(device.imageCache.clearCount).toBe(1);
});

test('removes the delivered notifications', async () => {
  await device.alertNotifier.showNotification({ title: 'Confidential title' });

  await runDisconnect();

  expect(device.alertNotifier.delivered.get()).toEqual([]);
});

test('unregisters the background task', async () => {
  await device.backgroundScheduler.registerTask();

  await runDisconnect();

  expect(device.backgroundScheduler.isRegistered).toBe(false);
});

test('resets every slice', async () => {
  await toggleThread(github.threads[0], 'archive');

  await runDisconnect();

  expect(store.getState()).toEqual({
    ...rootReducer(undefined, { type: 'initialize' }),
    session: expect.objectContaining({ status: 'signedOut', account: null }),
  });
});

test('revokes the access token and the refresh token', async () => {
  const { refreshToken } = await device.keychain.readCredentials();

  await runDisconnect();

  expect(github.authorization.getScopes(accessToken)).toBeNull();
  expect(github.authorization.redeemRefreshToken(refreshToken)).toBeNull();
});

test('does not wait for the revocation', async () => {
  github.traffic.addFault(/credentials\/revoke/, 'timeout');

  await store.dispatch(disconnectAccount());

  expect(store.getState().session.lastWipe).toEqual({ isComplete: true, revocation: null });
});

test.each([
  ['listing', LIST_REQUEST],
  ['enrichment', isEnrichmentRequest],
])('a late %s response writes nothing', async (_name, matcher) => {
  github.addThread({ title: 'Confidential title' });
  clearRequests();
  const releaseResponses = github.traffic.holdResponses(matcher);
  const sync = store.dispatch(refreshInbox());
  await waitForResponses(matcher);
  await store.dispatch(disconnectAccount());
  environment.onStatement = jest.fn();

  releaseResponses();
  await sync;
  await environment.waitUntilIdle();

  expect(environment.onStatement).not.toHaveBeenCalled();
  expect(store.getState().threads).toEqual([]);
});

test('a failing step does not skip the later ones', async () => {
  device.keychain.isAvailable = false;

  await runDisconnect();

  expect(await findRowTexts()).toEqual([]);
  expect(device.imageCache.clearCount).toBe(1);
});

test('the next launch repeats a step that failed', async () => {
  jest.spyOn(device.imageCache, 'clearImages').mockRejectedValueOnce(new Error('No activity.'));
  await runDisconnect();

  await relaunchApp();

  expect(device.imageCache.clearCount).toBe(1);
  expect(getStoredSettings()).toEqual([]);
});

test.each(['BEGIN', 'DROP TABLE', 'COMMIT', 'VACUUM'])(
  'the next launch completes a wipe that was interrupted before %s',
  async statement => {
    environment.onStatement = sql => sql.startsWith(statement) && environment.terminateProcess();
    void store.dispatch(disconnectAccount());
    await environment.waitUntilIdle();
    environment.onStatement = null;
    expect(await findRowTexts()).toContain('Confidential title');

    await relaunchApp();

    expect(store.getState().session.status).toBe('signedOut');
    expect(await findRowTexts()).toEqual([]);
    expect(getStoredSettings()).toEqual([]);
  },
);
