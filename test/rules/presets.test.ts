import { bots, createUser, users } from '../../dev/github/accounts';
import { addDependabotUpdate } from '../../dev/seed/addDependabotUpdate';
import { getAcceptedMutations, github } from '../support/environment';
import {
  getNotification,
  launchConnectedApp,
  runManualSync,
  toggleThread,
  waitForPoll,
} from '../support/headlessApp';
import { getLaneAndFilter } from '../support/headlessRules';
import {
  ACTIONABLE_REVIEW,
  NITPICK_REVIEW,
  PATCH_UPDATE,
  SECURITY_UPDATE,
  SNYK_FIX,
} from '../support/ruleFixtures';

const { coderabbit } = bots;

describe('minor dependency updates', () => {
  test('archives a patch update after Codecov comments', async () => {
    const thread = addDependabotUpdate(github, PATCH_UPDATE).addComment(bots.codecov);

    await launchConnectedApp();

    expect(getLaneAndFilter(thread)).toBe('bots/archived');
  });

  test('keeps a patch update with the security footer in Active', async () => {
    const thread = addDependabotUpdate(github, SECURITY_UPDATE);

    await launchConnectedApp();

    expect(getLaneAndFilter(thread)).toBe('bots/active');
  });

  test('sends nothing to GitHub', async () => {
    addDependabotUpdate(github, PATCH_UPDATE);
    await launchConnectedApp();

    await waitForPoll();

    expect(getAcceptedMutations()).toEqual([]);
  });
});

describe('trivial review suggestions', () => {
  test.each([
    ['a nitpick-only review', 'bots/collapsed', [NITPICK_REVIEW]],
    ['an actionable review', 'bots/active', [ACTIONABLE_REVIEW]],
    ['nitpicks after an unread finding', 'bots/active', [ACTIONABLE_REVIEW, NITPICK_REVIEW]],
    ['a finding after nitpicks', 'bots/active', [NITPICK_REVIEW, ACTIONABLE_REVIEW]],
    [
      'a review whose first finding is not fetched',
      'bots/active',
      [{ comments: [...ACTIONABLE_REVIEW.comments, ...Array(10).fill({ body: '_🧹 Nitpick_' })] }],
    ],
  ])('lists %s on "Add unit tests" under %s', async (_name, expectedLaneAndFilter, reviews) => {
    const thread = github.addThread({ title: 'Add unit tests' });
    reviews.forEach(review => thread.addReview(coderabbit, review));

    await launchConnectedApp();

    expect(getLaneAndFilter(thread)).toBe(expectedLaneAndFilter);
  });

  test('collapses nitpicks that follow a finding that was read', async () => {
    const thread = github.addThread().addReview(coderabbit, ACTIONABLE_REVIEW);
    await launchConnectedApp();
    await toggleThread(thread, 'read');
    thread.addReview(coderabbit, NITPICK_REVIEW);

    await runManualSync();

    expect(getLaneAndFilter(thread)).toBe('bots/collapsed');
  });

  test('keeps an unread finding in Active after it leaves the fetched window', async () => {
    const thread = github.addThread().addReview(coderabbit, ACTIONABLE_REVIEW);
    await launchConnectedApp();

    for (let index = 0; index < 6; index++) {
      thread.addReview(coderabbit, NITPICK_REVIEW);
      await runManualSync();
    }

    expect(getLaneAndFilter(thread)).toBe('bots/active');
  });

  test.each([
    ['bots/collapsed', [NITPICK_REVIEW]],
    ['bots/active', [ACTIONABLE_REVIEW, NITPICK_REVIEW]],
  ])('keeps a thread under %s when it is read and fetched again', async (expected, reviews) => {
    const thread = github.addThread();
    reviews.forEach(review => thread.addReview(coderabbit, review));
    await launchConnectedApp();
    await toggleThread(thread, 'read');
    thread.pushCommit(users.viewer);

    await runManualSync();

    expect(getLaneAndFilter(thread)).toBe(expected);
  });
});

describe('high-risk findings', () => {
  test("alerts in Bots on a Snyk fix under a person's login", async () => {
    const thread = github.addThread({ ...SNYK_FIX, author: users.mara });

    await launchConnectedApp();

    expect(getNotification(thread)).toMatchObject({ alert: true, lane: 'bots', severity: 'high' });
  });

  test('keeps the alert after a human replies', async () => {
    const thread = github.addThread(SNYK_FIX).addComment(users.tomas);

    await launchConnectedApp();

    expect(getNotification(thread)).toMatchObject({ alert: true, actorLogin: 'tomas-k' });
  });

  test('does not alert on a medium finding', async () => {
    const thread = github.addThread({ ...SNYK_FIX, body: '![medium severity](m.png)' });

    await launchConnectedApp();

    expect(getNotification(thread)).toMatchObject({ alert: false, security: true });
  });
});

describe.each([
  ['a patch update', users.tomas, () => addDependabotUpdate(github, PATCH_UPDATE)],
  [
    'a title with "nit"',
    createUser('coderabbit-fan'),
    () => github.addThread({ title: 'Fix a nit' }),
  ],
])("a human's request on %s", (_subjectName, human, addThread) => {
  test.each([
    ['mention', thread => thread.addComment(human, '@sam-dev ping')],
    ['team mention', thread => thread.addComment(human, '@acme/platform ping')],
    ['assignment', thread => thread.assignViewer(human)],
    ['review request', thread => thread.requestReview(human)],
    ['team review request', thread => thread.requestReview(human, 'viewerTeam')],
    ['reply', thread => thread.addComment(users.viewer).addComment(human)],
  ])('stays in Active in Humans: %s', async (_requestName, addRequest) => {
    const thread = addRequest(addThread()).addReview(coderabbit, NITPICK_REVIEW);

    await launchConnectedApp();

    expect(getLaneAndFilter(thread)).toBe('humans/active');
  });
});
