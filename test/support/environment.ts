import type { FakeGitHub } from '../../dev/github/FakeGitHub';
import { MUTATION_REQUEST } from '../../dev/github/requestMatchers';
import type { FakeClock } from '../../dev/services/FakeClock';
import type { FakeDevice } from '../../dev/services/FakeDevice';
import { NodeEnvironment } from '../../dev/services/NodeEnvironment';

// Importing this module gives each test a new fake device and a new fake GitHub server.
export let environment: NodeEnvironment;
export let github: FakeGitHub;
export let device: FakeDevice;
export let clock: FakeClock;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

beforeEach(async () => {
  environment = await NodeEnvironment.create();
  ({ github, device, clock } = environment);
});

afterEach(() => environment.close());

export function findRequests(matcher) {
  return github.traffic.findRequests(matcher);
}

/** The mutations that the server accepted, as `METHOD threadId`. */
export function getAcceptedMutations() {
  return findRequests(MUTATION_REQUEST)
    .filter(request => request.status !== null && request.status < 400)
    .map(request =>
      request.line.replace('/api/notifications/threads/', '').replace('/subscription', ''),
    );
}

export function clearRequests() {
  github.traffic.requests = [];
}

/** Every later SQL statement of the app fails, until `environment.onStatement` is reset. */
export function rejectSqlStatements(errorMessage) {
  environment.onStatement = () => {
    throw new Error(errorMessage);
  };
}
