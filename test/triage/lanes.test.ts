import { agents, bots, users } from '../../dev/github/accounts';
import { addBotComments } from '../support/addBotComments';
import { github } from '../support/environment';
import { getNotification, launchConnectedApp } from '../support/headlessApp';

const { mara } = users;

test.each([
  [
    "Copilot's pull request with a deploy comment",
    'ai',
    () => github.addThread({ author: agents.copilot }).addComment(bots.vercel),
  ],
  [
    "Copilot's review request",
    'ai',
    () => github.addThread({ author: agents.copilot }).requestReview(agents.copilot),
  ],
  ['an agent session', 'ai', () => github.addThread({ type: 'AgentSessionThread' })],
  [
    "Dependabot's review request",
    'bots',
    () => github.addThread({ author: bots.dependabot }).requestReview(bots.dependabot),
  ],
  ["a bot's mention", 'bots', () => github.addThread().addComment(bots.stale, '@sam-dev ping')],
  [
    "a bot comment after another team's review request",
    'bots',
    () => addBotComments(github.addThread().requestReview(mara, 'otherTeam')),
  ],
  [
    'a failed CI run',
    'bots',
    () => github.addThread({ type: 'CheckSuite', reason: 'ci_activity' }),
  ],
  [
    'a security alert',
    'bots',
    () => github.addThread({ type: 'RepositoryDependabotAlertsThread' }),
  ],
  ["an app's release", 'bots', () => github.addThread({ type: 'Release', author: bots.actions })],
  [
    "a bot's commit comment",
    'bots',
    () => github.addThread({ type: 'Commit' }).addComment(bots.vercel),
  ],
  [
    "a human's comment on Dependabot's pull request",
    'humans',
    () => github.addThread({ author: bots.dependabot }).addComment(mara),
  ],
  ['an invitation', 'humans', () => github.addThread({ type: 'RepositoryInvitation' })],
])('puts %s in the lane %s', async (_name, lane, createThread) => {
  const thread = createThread();

  await launchConnectedApp();

  expect(getNotification(thread).lane).toBe(lane);
});

test("credits a Snyk pull request under a person's login to the bot snyk", async () => {
  const thread = github
    .addThread({
      title: '[Snyk] Fix for 2 vulnerabilities',
      headBranch: 'snyk-fix-1',
      author: mara,
    })
    .requestReview(mara);

  await launchConnectedApp();

  expect(getNotification(thread)).toMatchObject({ lane: 'bots', actorLogin: 'snyk' });
});
