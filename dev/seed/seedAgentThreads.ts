import { agents, bots, users } from '../github/accounts';
import type { FakeGitHub } from '../github/FakeGitHub';
import { DEPLOYMENT_REPORT } from './botBodies';

export function seedAgentThreads(github: FakeGitHub): void {
  github.runInPast(55, () =>
    github
      .addThread({
        number: 3398,
        title: 'Page through the audit log',
        author: agents.copilot,
        checks: 'SUCCESS',
        headBranch: 'copilot/audit-log-pages',
        body: 'The endpoint now returns pages addressed by a cursor.\n\n- [x] Cover an empty final page\n- [ ] Describe the parameters in the API guide\n\nFixes #3271',
      })
      .requestReview(agents.copilot)
      .addComment(bots.vercel, DEPLOYMENT_REPORT),
  );
  github.runInPast(150, () =>
    github
      .addThread({
        type: 'Issue',
        repo: 'acme/web',
        number: 2189,
        title: 'Search ignores accented letters',
        author: users.tomas,
      })
      .addComment(
        agents.claude,
        'The index is built before the text is normalized. I pushed a fix with a test.',
      ),
  );
  github.runInPast(260, () =>
    github.addThread({
      type: 'AgentSessionThread',
      repo: 'acme/mobile',
      title: 'Migrate the settings screen to TypeScript',
      reason: 'agent_session_finished',
    }),
  );

  const pullRequests = [
    ['acme/checkout', 479, 'Remove the legacy coupon service', agents.devin, 'draft', 'FAILURE'],
    ['acme/cli', 309, 'Fix flaky login test', agents.cursor, 'merged', 'SUCCESS'],
    ['acme/design-system', 1198, 'Document the color tokens', agents.copilot, 'merged', 'SUCCESS'],
    ['acme/infra', 758, 'Pin the base images', agents.claude, 'open', 'SUCCESS'],
    ['acme/web', 2160, 'Lazy-load the help widget', agents.devin, 'closed', null],
  ] as const;
  pullRequests.forEach(([repo, number, title, author, state, checks], index) =>
    github.runInPast(1480 + index * 1900, () =>
      github.addThread({ repo, number, title, author, state, checks }).markRead(),
    ),
  );
}
