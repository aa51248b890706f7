import type { FakeGitHub } from '../../dev/github/FakeGitHub';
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

export const API_REQUEST = / \/api\//;
export const LIST_REQUEST = /^GET \/api\/notifications\?/;
export const GRAPHQL_REQUEST = /^POST \/api\/graphql/;
export const TOKEN_REQUEST = /^POST \/login\/oauth\/access_token/;
export const MUTATION_REQUEST = /^(PATCH|PUT|DELETE) /;
export const ENRICHMENT_REQUEST = request =>
  request.body?.query?.includes('EnrichThreads') ?? false;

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
