import { agents, users } from '../github/accounts';
import type { FakeGitHub } from '../github/FakeGitHub';
import { addDependabotUpdate } from './addDependabotUpdate';
import { createSnykBody } from './botBodies';

const ACTIVITIES: ((github: FakeGitHub) => unknown)[] = [
  github =>
    github.addThread({
      type: 'Issue',
      title: 'Webhooks arrive out of order',
      author: users.noor,
      body: '@sam-dev can you take a look today?',
    }),
  github =>
    github
      .addThread({
        title: 'Add retries to the export job',
        author: agents.copilot,
        body: 'Failed uploads now retry with a backoff.',
      })
      .requestReview(agents.copilot),
  github =>
    github.addThread({
      title: '[Snyk] Security upgrade routeloom from 4.18.2 to 4.21.0',
      headBranch: 'snyk-fix-9c2e',
      body: createSnykBody('critical', 'Remote Code Execution'),
    }),
  github => addDependabotUpdate(github, { name: 'undici', from: '6.19.2', to: '6.19.8' }),
];

/** Adds one new thread. Consecutive values of `activityIndex` cycle through the lanes. */
export function addNewActivity(github: FakeGitHub, activityIndex: number): void {
  ACTIVITIES[activityIndex % ACTIVITIES.length]?.(github);
}
