import { bots, users } from '../github/accounts';
import type { FakeGitHub } from '../github/FakeGitHub';
import { addDependabotUpdate } from './addDependabotUpdate';
import {
  CODECOV_REPORT,
  CODERABBIT_ACTIONABLE_REVIEW,
  CODERABBIT_NITPICK_REVIEW,
  createRenovateBody,
  createSnykBody,
  DEPLOYMENT_REPORT,
} from './botBodies';

export function seedBotThreads(github: FakeGitHub): void {
  seedSecurityItems(github);
  seedDependencyUpdates(github);
  seedBotComments(github);
  seedWorkflowResults(github);
}

function seedSecurityItems(github: FakeGitHub): void {
  github.runInPast(130, () =>
    github.addThread({
      number: 3402,
      title: '[High] Prototype pollution',
      author: bots.snyk,
      headBranch: 'snyk-fix-41d7',
      body: createSnykBody('high', 'Prototype Pollution'),
    }),
  );
  github.runInPast(420, () =>
    addDependabotUpdate(github, {
      repo: 'acme/checkout',
      number: 481,
      name: 'ws',
      from: '8.17.0',
      to: '8.17.1',
      isSecurityFix: true,
    }),
  );
  github.runInPast(1900, () =>
    github
      .addThread({
        repo: 'acme/infra',
        number: 760,
        title: 'Add the metrics exporter',
        author: users.felix,
      })
      .addComment(bots.gitguardian, '#### ⚠️ 1 secret was found in this pull request.'),
  );
  const alerts = [
    [
      'RepositoryDependabotAlertsThread',
      'acme/mobile',
      'Your repository has dependencies with security vulnerabilities',
    ],
    [
      'RepositoryVulnerabilityAlert',
      'acme/handbook',
      'Potential security vulnerability found in the tar dependency',
    ],
    ['RepositoryAdvisory', 'acme/cli', 'Path traversal in the plugin installer'],
  ] as const;
  alerts.forEach(([type, repo, title], index) =>
    github.runInPast(3300 + index * 4000, () =>
      github.addThread({ type, repo, title, reason: 'security_alert' }).markRead(),
    ),
  );
}

function seedDependencyUpdates(github: FakeGitHub): void {
  github.runInPast(255, () =>
    addDependabotUpdate(github, {
      repo: 'acme/web',
      number: 2207,
      name: 'react',
      from: '17.0.2',
      to: '18.2.0',
      checks: 'FAILURE',
    }).requestReview(bots.dependabot),
  );
  const dependabotUpdates = [
    ['acme/web', 'lodash', '4.17.20', '4.17.21'],
    ['acme/api', 'zod', '3.22.4', '3.23.8'],
    ['acme/mobile', 'date-fns', '4.1.0', '4.4.0'],
    ['acme/cli', 'commander', '12.0.0', '12.1.0'],
    ['acme/checkout', 'pino', '9.3.1', '9.3.2'],
    ['acme/design-system', 'postcss', '8.4.38', '8.4.41'],
    ['acme/api', 'pg', '8.11.5', '8.12.0'],
    ['acme/web', 'sharp', '0.33.4', '0.33.5'],
    ['acme/infra', 'yaml', '2.4.2', '2.5.0'],
    ['acme/cli', 'vitest', '1.6.0', '2.0.5'],
  ] as const;
  dependabotUpdates.forEach(([repo, name, from, to], index) =>
    github.runInPast(100 + index * 610, () =>
      addDependabotUpdate(github, { repo, number: 1400 + index * 7, name, from, to }),
    ),
  );
  const renovateUpdates = [
    { name: 'typescript', from: '5.8.3', to: '5.9.3' },
    { name: 'prettier', from: '3.10.1', to: '3.10.3' },
  ];
  renovateUpdates.forEach((update, index) =>
    github.runInPast(1560 + index * 1300, () =>
      github.addThread({
        repo: 'acme/design-system',
        number: 1201 + index,
        title: `Update dependency ${update.name} to v${update.to}`,
        author: bots.renovate,
        body: createRenovateBody(update),
        checks: 'SUCCESS',
      }),
    ),
  );
}

function seedBotComments(github: FakeGitHub): void {
  github.runInPast(30, () =>
    github
      .addThread({
        repo: 'acme/web',
        number: 2204,
        title: 'Redesign the billing page',
        author: users.yuki,
        checks: 'SUCCESS',
      })
      .addComment(bots.vercel, DEPLOYMENT_REPORT),
  );
  github.runInPast(500, () =>
    github
      .addThread({ number: 3387, title: 'Add unit tests for order exports', author: users.noor })
      .addReview(bots.coderabbit, CODERABBIT_ACTIONABLE_REVIEW),
  );
  ['Rename the export settings', 'Log slow queries', 'Tidy the seed script'].forEach(
    (title, index) =>
      github.runInPast(240 + index * 1400, () =>
        github
          .addThread({ number: 3370 + index, title, author: users.felix })
          .addReview(bots.coderabbit, { body: CODERABBIT_NITPICK_REVIEW }),
      ),
  );
  github.runInPast(2700, () =>
    github
      .addThread({
        repo: 'acme/checkout',
        number: 476,
        title: 'Validate postal codes by country',
        author: users.ines,
        state: 'merged',
      })
      .addComment(bots.codecov, CODECOV_REPORT),
  );
  github.runInPast(12000, () =>
    github
      .addThread({
        type: 'Issue',
        repo: 'acme/cli',
        number: 204,
        title: 'Support fish completions',
        author: users.tomas,
      })
      .addComment(bots.stale, 'This issue has had no activity for 60 days.')
      .markRead(),
  );
}

function seedWorkflowResults(github: FakeGitHub): void {
  const runs = [
    ['acme/cli', 'Nightly workflow run failed for main branch'],
    ['acme/api', 'CI workflow run succeeded for paginate-invoices branch'],
    ['acme/web', 'Deploy workflow run cancelled for main branch'],
  ] as const;
  runs.forEach(([repo, title], index) =>
    github.runInPast(370 + index * 2300, () =>
      github.addThread({ type: 'CheckSuite', repo, title, reason: 'ci_activity' }),
    ),
  );
  github.runInPast(4100, () =>
    github
      .addThread({
        type: 'Release',
        repo: 'acme/design-system',
        title: 'v12.3.1',
        author: bots.actions,
      })
      .markRead(),
  );
}
