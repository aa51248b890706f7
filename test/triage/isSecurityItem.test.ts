import { createDependabotBody } from '../../dev/seed/botBodies';
import { isSecurityItem } from '../../src/triage/isSecurityItem';
import { DEPENDABOT_BODY, PATCH_UPDATE, SNYK_FIX_BODY } from '../support/ruleFixtures';

const BOT_PULL_REQUEST = {
  reason: 'subscribed',
  subjectType: 'PullRequest',
  title: 'Bump lodash from 4.17.20 to 4.17.21',
  body: null,
  authorLogin: 'dependabot[bot]',
  authorKind: 'bot',
  commenterLogins: [],
};
const SNYK_UPGRADE = { authorLogin: 'snyk-bot', title: '[Snyk] Upgrade ky from 1.0.0 to 1.1.0' };

test.each([
  ['the reason security_alert', { reason: 'security_alert', authorLogin: null, authorKind: null }],
  ['a vulnerability alert', { subjectType: 'RepositoryVulnerabilityAlert' }],
  ['a Dependabot alerts thread', { subjectType: 'RepositoryDependabotAlertsThread' }],
  ['an advisory', { subjectType: 'RepositoryAdvisory' }],
  ["GitGuardian's comment", { authorKind: 'human', commenterLogins: ['GitGuardian[bot]'] }],
  ["code scanning's comment", { commenterLogins: ['github-advanced-security[bot]'] }],
  ["Dependabot's footer", { body: createDependabotBody(PATCH_UPDATE, true) }],
  ['a security tag', { title: 'Update dependency ky to v1.0.1 [SECURITY]' }],
  ['a CVE identifier', { title: 'cve-2031-40117 detected in tar' }],
  ['a GHSA identifier', { title: 'Fix GHSA-2c8m-9fq4-x7wv' }],
  ['a Snyk fix', { ...SNYK_UPGRADE, title: '[Snyk] Fix for 7 vulnerabilities' }],
  ['a Snyk security upgrade', { ...SNYK_UPGRADE, title: '[Snyk] Security upgrade ky from 1 to 2' }],
  ['a Snyk upgrade with findings', { ...SNYK_UPGRADE, body: SNYK_FIX_BODY }],
  ['a Snyk finding', { authorLogin: 'Snyk-Bot', title: '[High] Prototype pollution' }],
])('accepts %s', (_name, overrides) => {
  expect(isSecurityItem({ ...BOT_PULL_REQUEST, ...overrides })).toBe(true);
});

test.each([
  ['a Dependabot version update', { body: DEPENDABOT_BODY }],
  ['a CVE identifier in release notes', { body: '<li>Fix CVE-2031-40117</li>' }],
  ['a package with "security" in its name', { title: 'Bump spring-security from 6.1 to 6.2' }],
  ["a marker in a human's title", { authorKind: 'human', title: '[security] Rotate the keys' }],
  ['a Snyk upgrade without findings', SNYK_UPGRADE],
  ["a user with a scanner's slug as login", { commenterLogins: ['gitguardian'] }],
])('rejects %s', (_name, overrides) => {
  expect(isSecurityItem({ ...BOT_PULL_REQUEST, ...overrides })).toBe(false);
});
