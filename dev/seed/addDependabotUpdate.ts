import { bots } from '../github/accounts';
import type { FakeGitHub, ThreadInput } from '../github/FakeGitHub';
import type { FakeThread } from '../github/FakeThread';
import { createDependabotBody, type VersionUpdate } from './botBodies';

export function addDependabotUpdate(
  github: FakeGitHub,
  {
    name,
    from,
    to,
    isSecurityFix,
    ...overrides
  }: VersionUpdate & ThreadInput & { isSecurityFix?: boolean },
): FakeThread {
  return github.addThread({
    title: `Bump ${name} from ${from} to ${to}`,
    body: createDependabotBody({ name, from, to }, isSecurityFix),
    author: bots.dependabot,
    headBranch: `dependabot/npm_and_yarn/${name}-${to}`,
    labels: ['dependencies'],
    checks: 'SUCCESS',
    ...overrides,
  });
}
