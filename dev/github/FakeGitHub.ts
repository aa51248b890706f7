import { users, type FakeAccount } from './accounts';
import { FakeAuthorization } from './FakeAuthorization';
import { FakeThread, type ThreadEnvironment } from './FakeThread';
import { DEFAULT_OPTIONS, type FakeGitHubOptions, type FakeSubject } from './model';
import { TrafficControl } from './TrafficControl';

const PAST_ACTIVITY_INTERVAL_MS = 4 * 60_000;

export interface ThreadInput extends Partial<FakeSubject> {
  reason?: string;
}

/** The state of the fake server. Tests and the preview change it directly. */
export class FakeGitHub implements ThreadEnvironment {
  readonly options: FakeGitHubOptions;
  readonly authorization = new FakeAuthorization(this);
  readonly traffic = new TrafficControl();
  viewer: FakeAccount = users.viewer;
  threads: FakeThread[] = [];
  /** Sent unchanged at the start of the first page. */
  rawListingEntries: unknown[] = [];
  /** Replaces the `Link` header of every paged response. */
  linkHeaderOverride: string | null = null;
  pollIntervalSec = 60;
  hasPartialSsoResults = false;
  /** Set by the server that serves this state. */
  webUrl = '';
  private lastId = 20_000_000_000;
  private lastSubjectNumber = 0;
  private lastTimestamp = 0;
  private pastTime: number | null = null;

  constructor(
    readonly clock: { getTime(): number },
    options: Partial<FakeGitHubOptions> = {},
  ) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
  }

  get apiUrl(): string {
    return `${this.webUrl}/api`;
  }

  reset(): void {
    this.threads = [];
    this.hasPartialSsoResults = false;
    this.lastTimestamp = 0;
    this.authorization.revokeAllTokens();
    this.traffic.clearFaults();
    this.traffic.requests = [];
  }

  getTime(): number {
    return Math.max(this.clock.getTime(), this.lastTimestamp);
  }

  createId(): number {
    return ++this.lastId;
  }

  /** Whole seconds, as on GitHub, and strictly increasing even when `clock` does not advance. */
  createTimestamp(): number {
    if (this.pastTime !== null) {
      this.pastTime += PAST_ACTIVITY_INTERVAL_MS;
      return truncateToSeconds(Math.min(this.pastTime, this.clock.getTime() - 1000));
    }
    this.lastTimestamp = Math.max(
      truncateToSeconds(this.clock.getTime()),
      this.lastTimestamp + 1000,
    );
    return this.lastTimestamp;
  }

  /** Dates the activities of `createActivities` from `ageMinutes` ago, four minutes apart. */
  runInPast<Result>(ageMinutes: number, createActivities: () => Result): Result {
    this.pastTime = this.clock.getTime() - ageMinutes * 60_000;
    const result = createActivities();
    this.pastTime = null;
    return result;
  }

  addThread({ reason, ...overrides }: ThreadInput = {}): FakeThread {
    const subject: FakeSubject = {
      type: 'PullRequest',
      repo: 'acme/api',
      number: ++this.lastSubjectNumber,
      title: `Subject ${this.lastSubjectNumber}`,
      body: null,
      author: users.mara,
      state: 'open',
      checks: null,
      headBranch: 'feature',
      labels: [],
      access: 'granted',
      ...overrides,
    };
    const thread = new FakeThread(
      this,
      subject,
      reason ?? (subject.author === this.viewer ? 'author' : 'subscribed'),
    );
    this.threads.push(thread);
    return thread;
  }

  /** The threads of the repository that has or had the name `repo`. */
  findRepositoryThreads(repo: string): FakeThread[] {
    return this.threads.filter(
      ({ subject }) => subject.repo === repo || subject.renamedTo === repo,
    );
  }
}

function truncateToSeconds(time: number): number {
  return Math.floor(time / 1000) * 1000;
}
