import { users } from '../../../dev/github/accounts';
import { getBrowserUrl } from '../../../src/services/github/getBrowserUrl';
import { github } from '../../support/environment';
import { getNotification, launchConnectedApp } from '../../support/headlessApp';

test.each([
  [{ type: 'PullRequest' }, '/pull/7'],
  [{ type: 'PullRequest', access: 'forbidden' }, '/pull/7'],
  [{ type: 'PullRequest', apiPath: null }, '/pulls'],
  [{ type: 'Issue' }, '/issues/7'],
  [{ type: 'Discussion' }, '/discussions/7'],
  [{ type: 'Discussion', apiPath: null }, '/discussions'],
  [{ type: 'Commit', apiPath: '/repos/acme/api/commits/a41c07e' }, '/commit/a41c07e'],
  [{ type: 'Release', title: 'v1.0.0' }, '/releases/tag/v1.0.0'],
  [{ type: 'Release', access: 'subjectDeleted' }, '/releases'],
  [{ type: 'CheckSuite' }, '/actions'],
  [{ type: 'WorkflowRun' }, '/actions'],
  [{ type: 'RepositoryInvitation' }, '/invitations'],
  [{ type: 'RepositoryVulnerabilityAlert' }, ''],
  [{ type: 'RepositoryDependabotAlertsThread' }, '/security/dependabot'],
  [{ type: 'RepositoryAdvisory' }, '/security/advisories'],
  [{ type: 'AgentSessionThread' }, '/agents'],
  [{ type: 'Hologram' }, ''],
])('maps %j to the repository path %j', async (input, expectedPath) => {
  const thread = github.addThread({ number: 7, ...input });

  await launchConnectedApp();

  expect(getBrowserUrl(getNotification(thread), github.webUrl)).toBe(
    `${github.webUrl}/acme/api${expectedPath}`,
  );
});

test('links to the latest comment', async () => {
  const thread = github.addThread({ type: 'Issue', number: 7 }).addComment(users.mara);

  await launchConnectedApp();

  expect(getBrowserUrl(getNotification(thread), github.webUrl)).toBe(
    `${github.webUrl}/acme/api/issues/7#issuecomment-${thread.comments[0].id}`,
  );
});
