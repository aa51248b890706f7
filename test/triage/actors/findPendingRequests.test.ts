import { users } from '../../../dev/github/accounts';
import { addBotComments } from '../../support/addBotComments';
import { github } from '../../support/environment';
import {
  getNotification,
  launchConnectedApp,
  runManualSync,
  waitForPoll,
} from '../../support/headlessApp';

const { viewer, tomas } = users;

const isSearchRequest = request => request.body?.query?.includes('ListReviewRequests') ?? false;

describe('a pending human request', () => {
  test.each([
    ['review request', () => github.addThread().requestReview(tomas)],
    ['team review request', () => github.addThread().requestReview(tomas, 'viewerTeam')],
    ['mention', () => github.addThread().addComment(tomas, '@sam-dev ping')],
    ['mention in the description', () => github.addThread({ author: tomas, body: 'cc @sam-dev' })],
    [
      'mention in an inline comment',
      () => github.addThread().addReview(tomas, { comments: [{ body: '@sam-dev why?' }] }),
    ],
    [
      'mention in a commit comment',
      () => github.addThread({ type: 'Commit' }).addComment(tomas, '@sam-dev why?'),
    ],
    [
      "comment on the viewer's commit",
      () => github.addThread({ type: 'Commit', author: viewer }).addComment(tomas),
    ],
    [
      'mention on a commit whose author has no account',
      () => github.addThread({ type: 'Commit', author: null }).addComment(tomas, '@sam-dev why?'),
    ],
    ['team mention', () => github.addThread().addComment(tomas, '@acme/platform ping')],
    ['assignment', () => github.addThread({ type: 'Issue' }).assignViewer(tomas)],
    [
      "comment on the viewer's subject",
      () => github.addThread({ author: viewer }).addComment(tomas),
    ],
    [
      "reply to the viewer's comment",
      () => github.addThread().addComment(viewer).addComment(tomas),
    ],
  ])('keeps a %s in Humans after three bots comment', async (_name, createRequest) => {
    const thread = addBotComments(createRequest());

    await launchConnectedApp();

    expect(getNotification(thread)).toMatchObject({ lane: 'humans', actorLogin: 'tomas-k' });
  });

  test('is found behind 40 bot comments at the first sync', async () => {
    const thread = addBotComments(github.addThread().addComment(tomas, '@sam-dev ping'), 40);

    await launchConnectedApp();

    expect(getNotification(thread).lane).toBe('humans');
  });

  test('is kept after later comments push it out of the fetched window', async () => {
    const thread = github.addThread().addComment(tomas, '@sam-dev ping');
    await launchConnectedApp();

    addBotComments(thread, 120);
    await runManualSync();

    expect(getNotification(thread).lane).toBe('humans');
  });

  test('is kept after the thread is read', async () => {
    const thread = github.addThread().addComment(tomas, '@sam-dev ping');
    await launchConnectedApp();

    addBotComments(thread.markRead());
    await runManualSync();

    expect(getNotification(thread).lane).toBe('humans');
  });

  test('is found behind many bot comments that were read on the web before the sync', async () => {
    const thread = github.addThread();
    await launchConnectedApp();

    addBotComments(thread.addComment(tomas, '@sam-dev ping'), 12).markRead();
    await runManualSync();

    expect(getNotification(thread).lane).toBe('humans');
  });

  test("is found in a reply to a discussion's old comment", async () => {
    const thread = addBotComments(github.addThread({ type: 'Discussion' }), 8);
    await launchConnectedApp();

    thread.addDiscussionReply(0, tomas, '@sam-dev ping');
    await runManualSync();

    expect(getNotification(thread).lane).toBe('humans');
  });

  test("does not return when the viewer's answer leaves the fetched window", async () => {
    const thread = github.addThread({ body: 'cc @sam-dev' });
    await launchConnectedApp();
    addBotComments(thread.addComment(viewer), 6);
    await runManualSync();

    addBotComments(thread, 6);
    await runManualSync();

    expect(getNotification(thread).pendingHumanRequests).toEqual([]);
  });

  describe('for a team, when only the search can confirm it,', () => {
    let thread;

    beforeEach(() => {
      thread = addBotComments(github.addThread().requestReview(tomas, 'viewerTeam'));
      thread.reason = 'mention';
    });

    test('is kept when the search fails', async () => {
      await launchConnectedApp();
      github.traffic.addFault(isSearchRequest, 500);

      addBotComments(thread);
      await runManualSync();

      expect(getNotification(thread).lane).toBe('humans');
    });

    test('is found by the poll after a failed search', async () => {
      github.traffic.addFault(isSearchRequest, 500, 1);
      await launchConnectedApp();

      await waitForPoll();

      expect(getNotification(thread).lane).toBe('humans');
    });
  });

  test('includes a team request that GraphQL reports as an error', async () => {
    github.options.teamReviewer = 'error';
    const thread = addBotComments(github.addThread().requestReview(tomas, 'viewerTeam'));

    await launchConnectedApp();

    expect(getNotification(thread).lane).toBe('humans');
  });

  test.each([
    ['the viewer comments', thread => thread.addComment(viewer)],
    ['the viewer reviews', thread => thread.addReview(viewer, { state: 'APPROVED' })],
    ['it is withdrawn', thread => thread.withdrawReviewRequest()],
    ['the thread is marked done', thread => thread.markDone()],
  ])('ends when %s', async (_name, endRequest) => {
    const thread = github.addThread().requestReview(tomas);
    await launchConnectedApp();
    endRequest(thread);
    await runManualSync();

    addBotComments(thread);
    await runManualSync();

    expect(getNotification(thread).lane).toBe('bots');
  });

  test.each([
    ['review request', 'humans', () => github.addThread().requestReview(tomas)],
    ['mention', 'bots', () => github.addThread().addComment(tomas, '@sam-dev ping')],
  ])(
    'from a %s that was read before the first sync gives the lane %s',
    async (_name, lane, createRequest) => {
      const thread = addBotComments(createRequest().markRead());

      await launchConnectedApp();

      expect(getNotification(thread).lane).toBe(lane);
    },
  );
});
