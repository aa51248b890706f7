import { bots, createUser, users } from '../../../dev/github/accounts';
import { addDependabotUpdate } from '../../../dev/seed/addDependabotUpdate';
import { moveRule } from '../../../src/store/rules/ruleThunks';
import { addLogins } from '../../../src/store/settings/actorListThunks';
import { addBotComments } from '../../support/addBotComments';
import { clock, github, HOUR } from '../../support/environment';
import {
  advanceClock,
  getNotification,
  launchConnectedApp,
  runManualSync,
  store,
  toggleThread,
} from '../../support/headlessApp';
import { addRule, getLaneAndFilter, getSkipReason } from '../../support/headlessRules';
import { PATCH_UPDATE, SECURITY_UPDATE, SNYK_FIX } from '../../support/ruleFixtures';

const { tomas } = users;
const MATCH_ALL = 'repo contains "acme"';

test.each([
  'actor == "vercel[bot]"',
  'actorKind == bot',
  'author == "mara-v"',
  'reason == review_requested',
  'repo == "acme/api"',
  'type == PullRequest',
  'title contains "ky"',
  'lane == bots',
  'severity == low',
  'bump == minor',
  'state == draft',
  'checks == failed',
  'reviewRequest == direct',
  'security == false',
  'nitpickOnly == false',
])('reads the field in `%s` from the thread', async expression => {
  const thread = github
    .addThread({ title: '[Low] Bump ky from 1.0 to 1.1', state: 'draft', checks: 'FAILURE' })
    .requestReview(bots.actions)
    .addComment(bots.vercel);
  await launchConnectedApp();

  await addRule(expression, 'mute');

  expect(getLaneAndFilter(thread)).toBe('bots/muted');
});

describe.each(['archive', 'collapse', 'mute'])('a rule with the action %s', action => {
  test.each([
    ['alert', () => github.addThread({ ...SNYK_FIX, state: 'merged' })],
    ['mention', () => github.addThread({ state: 'closed' }).addComment(tomas, '@sam-dev ping')],
    ['assignment', () => github.addThread().assignViewer(tomas)],
    ['directReview', () => github.addThread().requestReview(tomas)],
    ['security', () => addDependabotUpdate(github, SECURITY_UPDATE)],
    ['security', () => github.addThread({ type: 'RepositoryVulnerabilityAlert' })],
    ['unknownActivity', () => github.addThread({ access: 'forbidden' })],
    ['unknownActivity', () => addBotComments(github.addThread(), 101)],
  ])('is skipped with the reason %s', async (expectedReason, addThread) => {
    const thread = addThread();
    await launchConnectedApp();

    const ruleId = await addRule(MATCH_ALL, action);

    expect(getSkipReason(thread, ruleId)).toBe(expectedReason);
    expect(getLaneAndFilter(thread)).toMatch(/active$/);
  });
});

test.each([
  ['a closed assignment', () => github.addThread({ state: 'closed' }).assignViewer(tomas)],
  ['a merged review request', () => github.addThread({ state: 'merged' }).requestReview(tomas)],
  [
    'a merged security fix',
    () => addDependabotUpdate(github, { ...SECURITY_UPDATE, state: 'merged' }),
  ],
  ['a workflow run, which has no actor', () => github.addThread({ type: 'CheckSuite' })],
])('archives %s', async (_name, addThread) => {
  const thread = addThread();
  await launchConnectedApp();

  await addRule(MATCH_ALL, 'archive');

  expect(getNotification(thread).archived).toBe(true);
});

describe('a security item', () => {
  test.each([
    ['security and bump == patch', 'bots/archived'],
    ['title contains "security" or bump == patch', 'bots/active'],
  ])('is listed by an archive rule `%s` under %s', async (expression, expectedLaneAndFilter) => {
    const thread = addDependabotUpdate(github, SECURITY_UPDATE);
    await launchConnectedApp();

    await addRule(expression, 'archive');

    expect(getLaneAndFilter(thread)).toBe(expectedLaneAndFilter);
  });

  test("keeps security=true after the scanner's comment leaves the fetched window", async () => {
    const thread = addBotComments(github.addThread().addComment(bots.gitguardian), 6);
    await launchConnectedApp();
    addBotComments(thread, 6);

    await runManualSync();

    expect(getNotification(thread).security).toBe(true);
  });

  test('is recognized as soon as its author is added to the bot list', async () => {
    const thread = github.addThread({ title: 'Fix CVE-2031-40117', author: createUser('patcher') });
    await launchConnectedApp();
    expect(getNotification(thread).security).toBe(false);

    await store.dispatch(addLogins('bot', ['patcher']));

    expect(getNotification(thread).security).toBe(true);
  });
});

describe('order', () => {
  test('applies only the first matching rule of an action', async () => {
    const thread = github.addThread();
    await launchConnectedApp();
    await addRule(MATCH_ALL, 'setLane', 'ai');

    const ruleId = await addRule(MATCH_ALL, 'setLane', 'bots');

    expect(getLaneAndFilter(thread)).toBe('ai/active');
    expect(getSkipReason(thread, ruleId)).toBe('earlierRule');
  });

  test('applies a rule that moves above the first', async () => {
    const thread = github.addThread();
    await launchConnectedApp();
    await addRule(MATCH_ALL, 'setLane', 'ai');
    await addRule(MATCH_ALL, 'setLane', 'bots');

    await store.dispatch(moveRule(4, 0));

    expect(getLaneAndFilter(thread)).toBe('bots/active');
  });

  test('combines different actions and names the rule that hides the item', async () => {
    const thread = github.addThread();
    await launchConnectedApp();
    await addRule(MATCH_ALL, 'setLane', 'ai');

    const ruleId = await addRule(MATCH_ALL, 'archive');

    expect(getNotification(thread)).toMatchObject({ lane: 'ai', archived: true, ruleId });
  });
});

describe('a manual toggle', () => {
  test('keeps an unarchived item in Active after the next sync', async () => {
    const thread = addDependabotUpdate(github, PATCH_UPDATE);
    await launchConnectedApp();
    await toggleThread(thread, 'unarchive');
    thread.pushCommit(bots.dependabot);

    await runManualSync();

    expect(getLaneAndFilter(thread)).toBe('bots/active');
  });

  test('unmutes an item that a rule muted', async () => {
    const thread = github.addThread();
    await launchConnectedApp();
    await addRule(MATCH_ALL, 'mute');

    await toggleThread(thread, 'unmute');

    expect(getLaneAndFilter(thread)).toBe('humans/active');
  });

  test('returns a snoozed item to Active although a rule matches it', async () => {
    const thread = addDependabotUpdate(github, PATCH_UPDATE);
    await launchConnectedApp();
    await toggleThread(thread, 'snooze', { until: clock.getTime() + HOUR });

    await advanceClock(2 * HOUR);

    expect(getLaneAndFilter(thread)).toBe('bots/active');
  });

  test('archives an alert', async () => {
    const thread = github.addThread(SNYK_FIX);
    await launchConnectedApp();

    await toggleThread(thread, 'archive');

    expect(getLaneAndFilter(thread)).toBe('bots/archived');
  });
});

test('matches nothing with a rule that does not parse', async () => {
  const thread = github.addThread();
  await launchConnectedApp();

  await addRule('not sender ==', 'archive');

  expect(getNotification(thread).ruleOutcomes).toEqual([]);
});
