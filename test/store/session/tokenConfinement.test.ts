import { inspect } from 'node:util';
import { createFakeGitHubServer } from '../../../dev/github/createFakeGitHubServer';
import { FakeGitHub } from '../../../dev/github/FakeGitHub';
import { API_REQUEST, TOKEN_REQUEST } from '../../../dev/github/requestMatchers';
import { storeConnectedAccount } from '../../../dev/services/storeConnectedAccount';
import { GitHubError } from '../../../src/services/github/GitHubError';
import { saveSettings } from '../../../src/store/settings/settingsThunks';
import { clock, environment, findRequests, github, HOUR } from '../../support/environment';
import {
  advanceClock,
  createStandaloneClient,
  getNotifications,
  launchConnectedApp,
  runManualSync,
  store,
} from '../../support/headlessApp';
import { exportDatabaseBytes, getStoredSettings } from '../../support/storedData';

const ANY_TOKEN = /gh[opr]_[0-9a-f]{36}/;

beforeEach(() => {
  github.options.tokensExpire = true;
});

test('no token is in the database, the settings, the store or the logs', async () => {
  // Warnings and errors already fail every test.
  const logSpies = ['log', 'info', 'debug'].map(method => jest.spyOn(console, method));
  github.addThread();
  expect(await launchConnectedApp()).toMatch(ANY_TOKEN);
  await store.dispatch(saveSettings({ appearance: 'dark' }));
  await advanceClock(8 * HOUR);
  github.traffic.addFault(API_REQUEST, 'connectionReset');

  await runManualSync();

  expect((await exportDatabaseBytes()).toString('latin1')).not.toMatch(ANY_TOKEN);
  expect(getStoredSettings().join()).not.toMatch(ANY_TOKEN);
  expect(JSON.stringify(store.getState())).not.toMatch(ANY_TOKEN);
  expect(logSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

test.each(['connectionReset', 'captivePortal', 'rateLimit', 401, 403, 500])(
  'no token is in the error for %s',
  async fault => {
    await storeConnectedAccount(environment);
    github.traffic.addFault(API_REQUEST, fault);
    github.traffic.addFault(TOKEN_REQUEST, 'connectionReset');
    const client = createStandaloneClient();

    const error = await client.sendRequest({ url: '/user' }).catch(rejection => rejection);

    expect(error).toBeInstanceOf(GitHubError);
    expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(ANY_TOKEN);
  },
);

describe('a server at another origin', () => {
  let otherOrigin;
  let server;

  beforeEach(async () => {
    otherOrigin = new FakeGitHub(clock);
    server = await createFakeGitHubServer(otherOrigin);
  });

  afterEach(() => server.close());

  test('gets no request when a Link header names it', async () => {
    github.addThread();
    github.linkHeaderOverride = `<${otherOrigin.apiUrl}/notifications?page=2>; rel="next"`;

    await launchConnectedApp();

    expect(findRequests(/&page=2/)).not.toEqual([]);
    expect(otherOrigin.traffic.requests).toEqual([]);
  });

  test.each(['url', 'latest_comment_url'])(
    'gets no request when subject.%s names it',
    async field => {
      const subject = {
        type: 'Commit',
        url: `${github.apiUrl}/repos/acme/api/commits/1`,
        [field]: `${otherOrigin.apiUrl}/repos/acme/api/comments/1`,
      };
      github.rawListingEntries = [
        { id: '1', updated_at: new Date(clock.getTime()).toISOString(), subject },
      ];

      await launchConnectedApp();

      expect(getNotifications()).toHaveLength(1);
      expect(otherOrigin.traffic.requests).toEqual([]);
    },
  );
});
