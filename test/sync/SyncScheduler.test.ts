import { isEnrichmentRequest, LIST_REQUEST } from '../../dev/github/requestMatchers';
import {
  RATE_LIMIT_DURATION_SEC,
  RETRY_AFTER_SEC,
} from '../../dev/github/routes/createTrafficMiddleware';
import {
  clearRequests,
  clock,
  device,
  environment,
  findRequests,
  github,
  MINUTE,
  SECOND,
} from '../support/environment';
import {
  advanceClock,
  getNotification,
  launchConnectedApp,
  runManualSync,
  waitForPoll,
  waitForResponses,
} from '../support/headlessApp';

async function returnToForegroundAfter(durationMs) {
  device.appStatus.set('background');
  await advanceClock(durationMs);
  clearRequests();
  device.appStatus.set('active');
  await environment.waitUntilIdle();
}

test("waits for the server's poll interval when it exceeds the sync interval", async () => {
  github.pollIntervalSec = 600;
  await launchConnectedApp();
  clearRequests();

  await advanceClock(9 * MINUTE);
  expect(findRequests(LIST_REQUEST)).toHaveLength(0);
  await advanceClock(MINUTE);
  expect(findRequests(LIST_REQUEST)).toHaveLength(1);
});

test('sends a manual refresh within the poll interval', async () => {
  await launchConnectedApp();
  clearRequests();

  await runManualSync();

  expect(findRequests(LIST_REQUEST)).toHaveLength(1);
});

test('does not poll in the background', async () => {
  await launchConnectedApp();
  device.appStatus.set('background');
  clearRequests();

  await waitForPoll();

  expect(findRequests(LIST_REQUEST)).toHaveLength(0);
});

test.each([
  [14, true],
  [15, false],
])(
  'after %i minutes in the background, lists with isConditional=%s',
  async (minutes, isConditional) => {
    github.addThread();
    await launchConnectedApp();

    await returnToForegroundAfter(minutes * MINUTE);

    expect('if-modified-since' in findRequests(LIST_REQUEST)[0].headers).toBe(isConditional);
  },
);

test('starts no second sync while one is in flight', async () => {
  await launchConnectedApp();
  clearRequests();
  const releaseResponses = github.traffic.holdResponses(LIST_REQUEST);
  clock.advance(5 * MINUTE);
  await waitForResponses(LIST_REQUEST);

  device.appStatus.set('inactive');
  device.appStatus.set('active');
  releaseResponses();
  await environment.waitUntilIdle();

  expect(findRequests(LIST_REQUEST)).toHaveLength(1);
});

describe.each([
  ['the primary rate limit', LIST_REQUEST, 'rateLimit', RATE_LIMIT_DURATION_SEC],
  ['a secondary rate limit', LIST_REQUEST, 'secondaryRateLimit', RETRY_AFTER_SEC],
  ["GraphQL's rate limit", isEnrichmentRequest, 'rateLimit', RATE_LIMIT_DURATION_SEC],
])('after %s', (_name, matcher, fault, pauseSec) => {
  let thread;

  beforeEach(async () => {
    thread = github.addThread();
    github.traffic.addFault(matcher, fault, 1);
    await launchConnectedApp();
    clearRequests();
  });

  test('a manual refresh before the reset sends nothing', async () => {
    await advanceClock((pauseSec - 1) * SECOND);
    await runManualSync();

    expect(github.traffic.requests).toEqual([]);
  });

  test('sync resumes at the reset', async () => {
    await advanceClock(pauseSec * SECOND);

    expect(getNotification(thread).actorLogin).toBe('mara-v');
  });
});

test('deletes the token after a 401', async () => {
  await launchConnectedApp();
  github.authorization.revokeAllTokens();

  await runManualSync();

  expect(await device.keychain.readCredentials()).toBeNull();
});
