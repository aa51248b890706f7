import type { FakeGitHub } from '../github/FakeGitHub';
import { seedAgentThreads } from './seedAgentThreads';
import { seedBotThreads } from './seedBotThreads';
import { seedHumanThreads } from './seedHumanThreads';
import { seedShowcasePullRequest } from './seedShowcasePullRequest';

/** About 60 threads that cover every subject type, lane and pull request state. */
export function seedInbox(github: FakeGitHub): void {
  seedShowcasePullRequest(github);
  seedHumanThreads(github);
  seedAgentThreads(github);
  seedBotThreads(github);
}
