import { agents, bots, users } from '../github/accounts';
import type { FakeGitHub, ThreadInput } from '../github/FakeGitHub';
import type { FakeThread } from '../github/FakeThread';
import { addDependabotUpdate } from './addDependabotUpdate';
import {
  CODECOV_REPORT,
  CODERABBIT_ACTIONABLE_REVIEW,
  CODERABBIT_NITPICK_REVIEW,
  CODERABBIT_WALKTHROUGH,
  DEPLOYMENT_REPORT,
} from './botBodies';
import { SeededRandom } from './SeededRandom';

const REPOSITORIES = ['acme', 'pinecrate', 'larchworks'].flatMap(owner =>
  'gateway billing search portal worker docs sdk ledger console metrics'
    .split(' ')
    .map(name => `${owner}/${name}`),
);
const PEOPLE = Object.values(users).filter(user => user !== users.viewer);
const PACKAGES = 'axios eslint jest lodash pino react typescript vite webpack zod'.split(' ');
const VERBS = 'Fix Refactor Document Cache Validate Simplify Test Monitor'.split(' ');
const TOPICS = [
  'the session timeout',
  'invoice exports',
  'the résumé upload form',
  'webhook retries',
  'the search index',
  'locale fallbacks',
  'image resizing',
];
const SENTENCES = [
  'This also changes how errors are reported, so the dashboard needs an update.',
  'I could reproduce it on staging, but only with an empty cache.',
  'Could we keep the old behavior behind a flag for one release?',
  'The numbers look good: p95 went from 410 ms to 180 ms.',
  'Rebased on main and fixed the conflict in `config.ts`.',
];
const MAX_AGE_MINUTES = 30 * 24 * 60;

/** Generates unread threads. The same seed gives the same threads. */
export class ThreadGenerator {
  private readonly random: SeededRandom;

  constructor(
    private readonly github: FakeGitHub,
    seed: number,
  ) {
    this.random = new SeededRandom(seed);
  }

  /** Of every 50 threads: 35 pull requests, 10 issues, 2 releases, 1 discussion, 2 check suites. */
  addThreads(threadCount: number): void {
    for (let index = 0; index < threadCount; index++) {
      // 13 and 50 are coprime, so the types are interleaved and each slot occurs once in 50.
      const typeSlot = (index * 13) % 50;
      const repo = REPOSITORIES[index % REPOSITORIES.length];
      this.github.runInPast(this.random.drawInteger(240, MAX_AGE_MINUTES), () =>
        this.addThread(typeSlot, { repo }),
      );
    }
  }

  private addThread(typeSlot: number, input: ThreadInput): void {
    const { github, random } = this;
    const title = `${random.drawItem(VERBS)} ${random.drawItem(TOPICS)}`;
    const authoredInput = {
      ...input,
      title,
      author: random.drawItem(PEOPLE),
      body: this.createProse(),
    };
    if (typeSlot < 35) {
      this.addPullRequest(authoredInput);
    } else if (typeSlot < 45) {
      this.addConversation(
        github.addThread({
          ...authoredInput,
          type: 'Issue',
          state: random.drawItem(['open', 'open', 'closed']),
        }),
      );
    } else if (typeSlot < 47) {
      const author = random.drawBoolean(50) ? bots.actions : authoredInput.author;
      github.addThread({
        ...input,
        type: 'Release',
        author,
        title: `v${random.drawInteger(1, 9)}.${random.drawInteger(0, 30)}.0`,
      });
    } else if (typeSlot < 48) {
      this.addConversation(github.addThread({ ...authoredInput, type: 'Discussion' }));
    } else {
      github.addThread({
        ...input,
        type: 'CheckSuite',
        reason: 'ci_activity',
        title: 'CI workflow run failed for main branch',
      });
    }
  }

  private addPullRequest(authoredInput: ThreadInput): void {
    const { github, random } = this;
    const state = random.drawItem([
      'open',
      'open',
      'open',
      'draft',
      'merged',
      'merged',
      'closed',
    ] as const);
    if (random.drawBoolean(35)) {
      const major = random.drawInteger(1, 9);
      const to = random.drawItem([
        `${major}.2.1`,
        `${major}.2.4`,
        `${major}.3.0`,
        `${major + 1}.0.0`,
      ]);
      addDependabotUpdate(github, {
        repo: authoredInput.repo,
        state,
        name: random.drawItem(PACKAGES),
        from: `${major}.2.0`,
        to,
        isSecurityFix: random.drawBoolean(15),
      });
      return;
    }
    const author = random.drawItem(random.drawBoolean(20) ? Object.values(agents) : PEOPLE);
    const thread = github.addThread({
      ...authoredInput,
      author,
      state,
      checks: random.drawItem(['SUCCESS', 'SUCCESS', 'FAILURE', 'PENDING']),
    });
    if (random.drawBoolean(40)) {
      thread.requestReview(author, random.drawItem([github.viewer, 'viewerTeam', 'otherTeam']));
    }
    this.addConversation(thread);
    this.addBotActivity(thread);
  }

  private addConversation(thread: FakeThread): void {
    const { random } = this;
    const commentCount = random.drawBoolean(4)
      ? random.drawInteger(11, 40)
      : random.drawInteger(0, 3);
    for (let index = 0; index < commentCount; index++) {
      const mention = random.drawBoolean(8) ? `@${this.github.viewer.login} ` : '';
      thread.addComment(random.drawItem(PEOPLE), mention + this.createProse());
    }
  }

  private addBotActivity(thread: FakeThread): void {
    const { random } = this;
    if (random.drawBoolean(35)) {
      thread.addComment(bots.codecov, CODECOV_REPORT);
    }
    if (random.drawBoolean(25)) {
      thread.addComment(bots.vercel, DEPLOYMENT_REPORT);
    }
    if (random.drawBoolean(25)) {
      thread
        .addComment(bots.coderabbit, CODERABBIT_WALKTHROUGH)
        .addReview(
          bots.coderabbit,
          random.drawItem([{ body: CODERABBIT_NITPICK_REVIEW }, CODERABBIT_ACTIONABLE_REVIEW]),
        );
    }
  }

  private createProse(): string {
    return Array.from({ length: this.random.drawInteger(1, 4) }, () =>
      this.random.drawItem(SENTENCES),
    ).join(' ');
  }
}
