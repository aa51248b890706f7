import { range } from 'es-toolkit';
import { users } from '../../dev/github/accounts';
import {
  isEnrichmentRequest,
  LIST_REQUEST,
  MUTATION_REQUEST,
} from '../../dev/github/requestMatchers';
import { clearRequests, clock, findRequests, github, HOUR, MINUTE } from '../support/environment';
import {
  advanceClock,
  advanceSeconds,
  getNotification,
  getNotifications,
  launchConnectedApp,
  toggleThread,
  waitForPoll,
} from '../support/headlessApp';

test('ends a listing whose Link header forms a cycle', async () => {
  range(60).forEach(() => github.addThread());
  github.linkHeaderOverride = `<${github.apiUrl}/notifications?page=2>; rel="next"`;

  await launchConnectedApp();

  expect(findRequests(LIST_REQUEST)).toHaveLength(2);
  expect(getNotifications()).toHaveLength(60);
});

test.each([504, 'queryAborted'])(
  'splits a batch that GraphQL aborts with the fault %s',
  async fault => {
    range(20).forEach(() => github.addThread());
    github.traffic.addFault(
      request => isEnrichmentRequest(request) && 'number5' in request.body.variables,
      fault,
    );

    await launchConnectedApp();

    expect(getNotifications().filter(item => item.actorLogin === 'mara-v')).toHaveLength(20);
  },
);

test("does not take a captive portal's status 200 as GitHub's acceptance of a mutation", async () => {
  const thread = github.addThread();
  await launchConnectedApp();
  github.traffic.addFault(MUTATION_REQUEST, 'captivePortal', 1);

  await toggleThread(thread, 'read');
  await advanceSeconds(5);

  expect(thread.unread).toBe(false);
});

describe.each([HOUR, -HOUR])("with the device's clock off by %i ms", offsetMs => {
  beforeEach(() => {
    clock.offsetMs = offsetMs;
  });

  test('a poll finds new activity', async () => {
    const thread = github.addThread();
    await launchConnectedApp();
    thread.addComment(users.tomas);

    await waitForPoll();

    expect(getNotification(thread).actorLogin).toBe('tomas-k');
  });

  test("a rate limit pauses sync until GitHub's reset", async () => {
    github.traffic.addFault(LIST_REQUEST, 'rateLimit', 1);
    await launchConnectedApp();
    clearRequests();

    await advanceClock(9 * MINUTE);
    expect(findRequests(LIST_REQUEST)).toHaveLength(0);
    await advanceClock(MINUTE);
    expect(findRequests(LIST_REQUEST)).toHaveLength(1);
  });
});
