import { bots, users } from '../github/accounts';
import type { FakeGitHub } from '../github/FakeGitHub';
import { CODECOV_REPORT, CODERABBIT_WALKTHROUGH } from './botBodies';

/** A pull request with bot comments and a review thread. */
export function seedShowcasePullRequest(github: FakeGitHub): void {
  github.runInPast(40, () => {
    const location = {
      path: 'src/payments/retry.ts',
      diffHunk:
        '@@ -40,2 +40,2 @@ export async function chargeWithRetry(\n     attempt += 1;\n-    await sleep(1000);\n+    await sleep(2 ** attempt * 250);',
    };
    const thread = github
      .addThread({
        repo: 'acme/checkout',
        number: 482,
        title: 'Retry card payments after a gateway timeout',
        body: 'Timeouts now retry up to three times with the same `idempotencyKey`.\n\n- [x] Tested against the sandbox',
        headBranch: 'payment-retry',
        checks: 'SUCCESS',
        labels: ['payments'],
      })
      .addComment(bots.codecov, CODECOV_REPORT)
      .addComment(bots.coderabbit, CODERABBIT_WALKTHROUGH)
      .addReview(users.ines, { comments: [{ ...location, body: 'Should this add jitter?' }] })
      .markRead();
    const inReplyToId = thread.reviews[0]?.comments[0]?.id;
    thread
      .addReview(users.mara, {
        comments: [{ ...location, inReplyToId, body: '@sam-dev Could you check the backoff?' }],
      })
      .requestReview(users.mara);
  });
}
