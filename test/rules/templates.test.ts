import { bots, users } from '../../dev/github/accounts';
import { addDependabotUpdate } from '../../dev/seed/addDependabotUpdate';
import { github } from '../support/environment';
import { getNotification, launchConnectedApp } from '../support/headlessApp';
import { addTemplate, getLaneAndFilter } from '../support/headlessRules';
import { RENOVATE_BODY, SECURITY_UPDATE } from '../support/ruleFixtures';

const { tomas } = users;
const RENOVATE_TITLE = 'Update dependency @larchworks/forms to v7.3.1';

function addRenovateUpdate(title) {
  return github.addThread({ title, author: bots.renovate, body: RENOVATE_BODY });
}

function addTeamReviewRequest() {
  return github.addThread().requestReview(tomas, 'viewerTeam');
}

test.each([
  ['mergedAndClosed', 'humans/archived', () => github.addThread({ state: 'merged' })],
  ['renovateUpdates', 'bots/archived', () => addRenovateUpdate(RENOVATE_TITLE)],
  ['deployAndCoverage', 'bots/collapsed', () => github.addThread().addComment(bots.vercel)],
  ['teamReviews', 'humans/collapsed', addTeamReviewRequest],
])('%s moves a matching item to %s', async (templateId, expectedLaneAndFilter, addThread) => {
  const thread = addThread();
  await launchConnectedApp();

  await addTemplate(templateId);

  expect(getLaneAndFilter(thread)).toBe(expectedLaneAndFilter);
});

test.each([
  [
    'mergedAndClosed',
    "a human's new mention on a merged pull request",
    () => github.addThread({ state: 'merged' }).addComment(tomas, '@sam-dev this broke staging'),
  ],
  ['renovateUpdates', 'a security update', () => addRenovateUpdate(`${RENOVATE_TITLE} [SECURITY]`)],
  [
    'deployAndCoverage',
    "a human's reply before a deployment",
    () => github.addThread({ author: users.viewer }).addComment(tomas).addComment(bots.vercel),
  ],
  [
    'deployAndCoverage',
    'a leaked secret before a deployment',
    () => github.addThread().addComment(bots.gitguardian).addComment(bots.vercel),
  ],
  ['teamReviews', 'a direct request', () => addTeamReviewRequest().requestReview(tomas)],
  ['teamReviews', 'a mention', () => addTeamReviewRequest().addComment(tomas, '@sam-dev ping')],
  ['teamReviews', 'an assignment', () => addTeamReviewRequest().assignViewer(tomas)],
])('%s leaves %s in Active', async (templateId, _name, addThread) => {
  const thread = addThread();
  await launchConnectedApp();

  await addTemplate(templateId);

  expect(getLaneAndFilter(thread)).toMatch(/active$/);
});

test('securityItems alerts on a Dependabot security update', async () => {
  const thread = addDependabotUpdate(github, SECURITY_UPDATE);
  await launchConnectedApp();

  await addTemplate('securityItems');

  expect(getNotification(thread).alert).toBe(true);
});
