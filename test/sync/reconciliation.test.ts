import { bots, users } from '../../dev/github/accounts';
import {
  isEnrichmentRequest,
  LIST_REQUEST,
  MUTATION_REQUEST,
} from '../../dev/github/requestMatchers';
import { undoToastAction } from '../../src/store/toast/toastThunks';
import { clock, device, environment, github, HOUR, MINUTE } from '../support/environment';
import {
  advanceClock,
  advanceSeconds,
  getNotification,
  launchConnectedApp,
  relaunchApp,
  runManualSync,
  startToggle,
  store,
  toggleThread,
  waitForPoll,
  waitForResponses,
} from '../support/headlessApp';
import { addRule, getLaneAndFilter } from '../support/headlessRules';

let thread;

beforeEach(async () => {
  thread = github.addThread({ author: users.viewer });
  await launchConnectedApp();
});

function snoozeForOneHour() {
  return toggleThread(thread, 'snooze', { until: clock.getTime() + HOUR });
}

test.each([
  ['read', 'read'],
  ['mute', 'muted'],
  ['archive', 'archived'],
])('keeps a %s made while a sync response is in flight', async (name, field) => {
  const releaseResponses = github.traffic.holdResponses(LIST_REQUEST);
  const pendingRefresh = runManualSync();
  await waitForResponses(LIST_REQUEST, 2);

  await startToggle(thread, name);
  releaseResponses();
  await pendingRefresh;

  expect(getNotification(thread)[field]).toBe(true);
});

test('keeps a local unread after a full sync', async () => {
  await toggleThread(thread, 'read');
  await toggleThread(thread, 'unread');

  await runManualSync();

  expect(getNotification(thread).read).toBe(false);
});

describe.each([
  { doneFilter: 'immediate', doneClearsUnread: true },
  { doneFilter: 'delayed', doneClearsUnread: false },
  { doneFilter: 'ignored', doneClearsUnread: false },
])('an archived thread, with %j,', options => {
  beforeEach(async () => {
    Object.assign(github.options, options);
    await toggleThread(thread, 'archive');
    await advanceSeconds(5);
    await runManualSync();
  });

  test('stays archived after a full sync', () => {
    expect(getNotification(thread).archived).toBe(true);
  });

  test('stays in Active after an unarchive and a full sync', async () => {
    await toggleThread(thread, 'unarchive');

    await advanceClock(2 * MINUTE);
    await runManualSync();

    expect(getNotification(thread).archived).toBe(false);
  });

  test('returns unread on a new comment', async () => {
    thread.addComment(bots.codecov);

    await waitForPoll();

    expect(getNotification(thread)).toMatchObject({ archived: false, read: false });
  });
});

describe('a muted thread', () => {
  beforeEach(async () => {
    thread.markRead();
    await toggleThread(thread, 'mute');
  });

  test('stays muted when updated_at advances with unread false', async () => {
    thread.addComment(users.tomas);

    await waitForPoll();

    expect(getNotification(thread)).toMatchObject({ muted: true, updatedAt: thread.updatedAt });
  });

  test('returns on a mention', async () => {
    thread.addComment(users.tomas, '@sam-dev we need you');

    await waitForPoll();

    expect(getNotification(thread)).toMatchObject({ muted: false, read: false });
  });

  test('returns on a mention although GitHub refuses the unmute', async () => {
    github.traffic.addFault(MUTATION_REQUEST, 500);
    thread.addComment(users.tomas, '@sam-dev we need you');

    await waitForPoll();
    await advanceSeconds(5);

    expect(getNotification(thread).muted).toBe(false);
    expect(store.getState().toast.current.kind).not.toBe('error');
  });

  test('returns on a mention in a subject that the token cannot read', async () => {
    thread.subject.access = 'forbidden';
    thread.addComment(users.tomas, '@sam-dev we need you');

    await waitForPoll();

    expect(getNotification(thread).muted).toBe(false);
  });
});

describe('a snoozed thread', () => {
  test('stays snoozed after a bot comments', async () => {
    await snoozeForOneHour();
    thread.addComment(bots.codecov);

    await waitForPoll();

    expect(getNotification(thread).snoozedUntil).not.toBeNull();
  });

  test('returns on a human request', async () => {
    await snoozeForOneHour();
    thread.addComment(users.tomas);

    await waitForPoll();

    expect(getNotification(thread).snoozedUntil).toBeNull();
  });

  test.each([
    ['offline', () => device.isOnline.set(false), () => undefined],
    ['terminated', () => environment.terminateProcess(), relaunchApp],
    [
      'suspended',
      async () => {
        device.appStatus.set('background');
        await environment.waitUntilIdle();
        clock.cancelAllTimers();
      },
      () => device.appStatus.set('active'),
    ],
  ])(
    'returns unread when its time passes while the app is %s',
    async (_name, interruptApp, resumeApp) => {
      await toggleThread(thread, 'read');
      await snoozeForOneHour();
      await interruptApp();

      await advanceClock(HOUR);
      await resumeApp();
      await environment.waitUntilIdle();

      expect(getNotification(thread)).toMatchObject({ snoozedUntil: null, read: false });
    },
  );
});

test.each([
  ['muted', () => toggleThread(thread, 'mute')],
  ['snoozed', snoozeForOneHour],
])(
  'an alert that is %s before a sync announces it keeps that state',
  async (filter, hideThread) => {
    await addRule('type == PullRequest', 'alert');
    await hideThread();

    await waitForPoll();

    expect(getLaneAndFilter(thread)).toBe(`humans/${filter}`);
  },
);

test('the next poll adopts a read on the web when the listing at launch failed', async () => {
  environment.terminateProcess();
  await advanceClock(HOUR);
  thread.markRead();
  github.traffic.addFault(LIST_REQUEST, 500, 1);
  await relaunchApp();

  await waitForPoll();

  expect(getNotification(thread).read).toBe(true);
});

test.each([
  ['the next poll', () => undefined],
  ['a bot comment', () => thread.addComment(bots.vercel)],
])(
  'restores a mention that was archived while its enrichment failed, after %s',
  async (_name, addActivity) => {
    thread.addComment(users.tomas, '@sam-dev we need you');
    github.traffic.addFault(isEnrichmentRequest, 500, 1);
    await waitForPoll();
    await toggleThread(thread, 'archive');
    await advanceSeconds(5);

    addActivity();
    await waitForPoll();

    expect(getNotification(thread)).toMatchObject({
      archived: false,
      read: false,
      actorLogin: 'tomas-k',
    });
  },
);

test('does not mute a new mention when an earlier unmute is undone', async () => {
  await toggleThread(thread, 'mute');
  await toggleThread(thread, 'unmute');
  thread.addComment(users.tomas, '@sam-dev we need you');
  await runManualSync();

  store.dispatch(undoToastAction());
  await advanceSeconds(2);

  expect(getNotification(thread).muted).toBe(false);
});
