import { bots, users } from '../github/accounts';
import type { FakeGitHub } from '../github/FakeGitHub';
import { CODECOV_REPORT, DEPLOYMENT_REPORT } from './botBodies';

const { viewer, mara, tomas, ines, yuki, noor, felix } = users;

export function seedHumanThreads(github: FakeGitHub): void {
  seedRequests(github);
  seedWatchedSubjects(github);
  seedOtherSubjectTypes(github);
}

function seedRequests(github: FakeGitHub): void {
  github.runInPast(80, () =>
    github
      .addThread({
        type: 'Issue',
        repo: 'acme/design-system',
        number: 1207,
        title: 'Date picker loses focus on Android',
        author: tomas,
        labels: ['bug', 'android'],
        body: '### Steps\n\n1. Open the booking form\n2. Pick a month\n\nThe field blurs and the keyboard closes.',
      })
      .addComment(tomas, '@sam-dev is this the bug you fixed in May?'),
  );
  github.runInPast(200, () =>
    github
      .addThread({
        number: 3391,
        title: 'Paginate the invoices endpoint',
        author: viewer,
        checks: 'SUCCESS',
        headBranch: 'paginate-invoices',
        body: 'Adds `cursor` and `limit`.\n\n```ts\nconst page = await invoices.list({ limit: 50, cursor });\n```',
      })
      .addReview(ines, { state: 'CHANGES_REQUESTED', body: 'The cursor needs to be opaque.' })
      .addComment(bots.codecov, CODECOV_REPORT),
  );
  github.runInPast(330, () =>
    github
      .addThread({
        repo: 'acme/web',
        number: 2198,
        title: 'Move the cart to server components',
        author: felix,
        checks: 'PENDING',
        headBranch: 'server-cart',
        body: 'Cuts 38 KB from the checkout bundle.',
      })
      .requestReview(felix, 'viewerTeam')
      .addComment(bots.vercel, DEPLOYMENT_REPORT),
  );
  github.runInPast(1500, () =>
    github
      .addThread({
        type: 'Issue',
        repo: 'acme/infra',
        number: 764,
        title: 'Rotate the staging database credentials',
        author: noor,
        body: 'They expire at the end of the month.',
      })
      .assignViewer(noor),
  );
  github.runInPast(2900, () =>
    github
      .addThread({
        repo: 'acme/cli',
        number: 311,
        title: 'Add a --json flag to the status command',
        author: viewer,
        checks: 'SUCCESS',
      })
      .addReview(yuki, { state: 'APPROVED', body: 'Nice and small :rocket:' })
      .markRead(),
  );
  github.runInPast(4400, () =>
    github
      .addThread({
        type: 'Discussion',
        repo: 'acme/handbook',
        number: 58,
        title: 'Should we move on-call to weekly shifts?',
        author: ines,
      })
      .addComment(mara, '@acme/platform please vote by Friday.'),
  );
}

function seedWatchedSubjects(github: FakeGitHub): void {
  const subjects = [
    ['PullRequest', 'acme/mobile', 918, 'Cache avatars on disk', yuki, 'merged'],
    ['PullRequest', 'acme/web', 2171, 'Try a denser order table', tomas, 'draft'],
    [
      'PullRequest',
      'acme/api',
      3350,
      'Replace the job runner with a hosted queue',
      felix,
      'closed',
    ],
    ['Issue', 'acme/checkout', 470, 'Totals are off by one cent for JPY refunds', mara, 'closed'],
    ['PullRequest', 'acme/design-system', 1190, 'Add focus rings to every button', ines, 'merged'],
    ['Issue', 'acme/mobile', 902, 'Crash when the camera permission is revoked', null, 'open'],
    [
      'PullRequest',
      'acme/infra',
      751,
      'Move the build cache closer to the runners',
      noor,
      'merged',
    ],
  ] as const;
  subjects.forEach(([type, repo, number, title, author, state], index) =>
    github.runInPast(1600 + index * 2100, () =>
      github
        .addThread({ type, repo, number, title, author, state })
        .addComment(author, 'Thanks, everyone.')
        .markRead(),
    ),
  );
}

function seedOtherSubjectTypes(github: FakeGitHub): void {
  github.runInPast(1750, () =>
    github
      .addThread({ type: 'Release', repo: 'acme/cli', title: 'v4.2.0', author: noor })
      .markRead(),
  );
  github.runInPast(3100, () =>
    github.addThread({
      type: 'WorkflowRun',
      repo: 'acme/infra',
      title: 'noor-a requested your review to deploy to an environment',
      reason: 'approval_requested',
    }),
  );
  github.runInPast(5200, () =>
    github
      .addThread({ type: 'Commit', title: 'Lower the connection pool size', author: viewer })
      .addComment(felix, 'Was this meant for production too?')
      .markRead(),
  );
  github.runInPast(7300, () =>
    github
      .addThread({
        type: 'RepositoryInvitation',
        repo: 'yuki-o/sketches',
        title: 'Invitation to join yuki-o/sketches from yuki-o',
        reason: 'invitation',
      })
      .markRead(),
  );
}
