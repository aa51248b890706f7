import * as v from 'valibot';
import type { ReviewDecision } from '../../../types/conversation';
import type { CheckState } from '../../../types/subject';
import type { ListedThread } from '../../../types/thread';
import { createNodesSchema } from '../commonSchemas';
import type { GitHubClient } from '../createGitHubClient';
import { getCheckState, getReviewVerdict } from '../enumMappings';
import { MAX_PAGE_COUNT, PAGE_SIZE } from '../fetchAllPages';
import { sendGraphqlQuery } from '../sendGraphqlQuery';
import { parseBody } from '../sendRequest';

const STATUS_QUERY = `
query GetPullRequestStatus($owner: String!, $name: String!, $number: Int!, $cursor: String) {
  repository(owner: $owner, name: $name) {
    pullRequest(number: $number) {
      reviewDecision
      statusCheckRollup { state }
      reviewThreads(first: ${PAGE_SIZE}, after: $cursor) {
        pageInfo { hasNextPage endCursor }
        nodes { isResolved isOutdated comments(first: 1) { nodes { id isMinimized } } }
      }
    }
  }
}`;

const threadStateSchema = v.object({
  isResolved: v.boolean(),
  isOutdated: v.boolean(),
  comments: v.object({
    nodes: createNodesSchema(v.object({ id: v.string(), isMinimized: v.boolean() })),
  }),
});

const statusPageSchema = v.object({
  reviewDecision: v.nullable(v.string(), ''),
  statusCheckRollup: v.nullable(v.object({ state: v.string() })),
  reviewThreads: v.object({
    pageInfo: v.object({ hasNextPage: v.boolean(), endCursor: v.nullable(v.string()) }),
    nodes: createNodesSchema(threadStateSchema),
  }),
});

const dataSchema = v.object({ repository: v.object({ pullRequest: statusPageSchema }) });

export type ReviewThreadState = v.InferOutput<typeof threadStateSchema>;

/** The facts of a pull request that only GraphQL provides. */
interface PullRequestStatus {
  checks: CheckState | null;
  reviewDecision: ReviewDecision | null;
  threadStates: ReviewThreadState[];
}

export async function fetchPullRequestStatus(
  client: GitHubClient,
  thread: ListedThread,
): Promise<PullRequestStatus> {
  const { reviewDecision, statusCheckRollup, reviewThreads } = await fetchStatusPage(
    client,
    thread,
    null,
  );
  const threadStates = [...reviewThreads.nodes];
  let { pageInfo } = reviewThreads;
  for (let pageCount = 1; pageInfo.hasNextPage && pageCount < MAX_PAGE_COUNT; pageCount++) {
    const page = await fetchStatusPage(client, thread, pageInfo.endCursor);
    threadStates.push(...page.reviewThreads.nodes);
    pageInfo = page.reviewThreads.pageInfo;
  }
  return {
    checks: getCheckState(statusCheckRollup),
    reviewDecision:
      reviewDecision === 'REVIEW_REQUIRED' ? 'required' : getReviewVerdict(reviewDecision),
    threadStates,
  };
}

async function fetchStatusPage(
  client: GitHubClient,
  { repo, subjectNumber }: ListedThread,
  cursor: string | null,
): Promise<v.InferOutput<typeof statusPageSchema>> {
  const [owner = '', name = ''] = repo.split('/');
  const { data } = await sendGraphqlQuery(client, {
    query: STATUS_QUERY,
    variables: { owner, name, number: subjectNumber, cursor },
  });
  return parseBody(dataSchema, data).repository.pullRequest;
}
