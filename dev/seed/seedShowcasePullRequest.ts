import { agents, bots, users } from '../github/accounts';
import type { FakeGitHub } from '../github/FakeGitHub';
import { CODECOV_REPORT, CODERABBIT_WALKTHROUGH } from './botBodies';

const BACKOFF_COMMENT = {
  path: 'src/payments/retry.ts',
  diffHunk:
    '@@ -40,2 +40,2 @@ export async function chargeWithRetry(\n     attempt += 1;\n-    await sleep(1000);\n+    await sleep(2 ** attempt * 250);',
  body: 'Should this add jitter?',
};

const RESOLVED_COMMENT = {
  path: 'src/payments/gateway.ts',
  diffHunk:
    '@@ -17,1 +17,2 @@ export function isRetryable(error: GatewayError) {\n   const { status } = error.response;\n+  return status >= 500;',
  body: 'A 501 never succeeds on a retry.\n\n```suggestion\n  return status === 502 || status === 504;\n```',
  isResolved: true,
};

const AGENT_COMMENT = `I traced every caller of \`chargeWithRetry\`. Each one creates the key before the loop, so a retry cannot charge a card twice:

\`\`\`ts
const idempotencyKey = createKey(order.id);
await chargeWithRetry(card, { idempotencyKey });
\`\`\``;

/** A pull request with bot comments, an AI comment, an approval, and open and resolved threads. */
export function seedShowcasePullRequest(github: FakeGitHub): void {
  github.runInPast(56, () => {
    const thread = github
      .addThread({
        repo: 'acme/checkout',
        number: 482,
        title: 'Retry card payments after a gateway timeout',
        body: 'Timeouts now retry up to three times with the same `idempotencyKey`.\n\n- [x] Tested against the sandbox',
        headBranch: 'payment-retry',
        diffStat: { fileCount: 4, additionCount: 86, deletionCount: 12 },
        checks: 'SUCCESS',
        labels: ['payments'],
      })
      .addComment(bots.codecov, CODECOV_REPORT)
      .addComment(bots.coderabbit, CODERABBIT_WALKTHROUGH)
      .addReview(users.ines, { comments: [BACKOFF_COMMENT] })
      .addReview(users.tomas, { comments: [RESOLVED_COMMENT] })
      .addReply(users.mara, 'Good catch, applied.')
      .addComment(agents.claude, AGENT_COMMENT)
      .addReview(users.tomas, { state: 'APPROVED', body: 'The gateway side looks right to me.' })
      .markRead();
    const inReplyToId = thread.inlineComments[0]?.id;
    thread
      .addReview(users.mara, {
        comments: [
          { ...BACKOFF_COMMENT, inReplyToId, body: '@sam-dev Could you check the backoff?' },
        ],
      })
      .requestReview(users.mara);
  });
}
