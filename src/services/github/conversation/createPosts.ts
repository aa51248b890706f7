import type { ConversationPost, ReviewOutcome, ReviewThread } from '../../../types/conversation';
import { getReviewVerdict } from '../enumMappings';
import type { RestComment, RestInlineComment, RestPost, RestReview } from './conversationSchemas';
import type { ReviewThreadState } from './fetchPullRequestStatus';

export function createPost(post: RestPost, publishedAt: number): ConversationPost {
  return {
    id: post.node_id,
    author: post.user,
    publishedAt,
    body: post.body,
    isMinimized: false,
    reviewOutcome: null,
  };
}

export function createCommentPost(comment: RestComment): ConversationPost {
  return { ...createPost(comment, comment.created_at), isMinimized: comment.minimized !== null };
}

/** Omits the viewer's pending review, which is a draft. */
export function createReviewPosts(reviews: RestReview[]): ConversationPost[] {
  return reviews.flatMap(review =>
    review.submitted_at === null
      ? []
      : { ...createPost(review, review.submitted_at), reviewOutcome: getReviewOutcome(review) },
  );
}

/** Groups the submitted inline comments by the comment that they reply to. */
export function createReviewThreads(
  inlineComments: RestInlineComment[],
  reviews: RestReview[],
  threadStates: ReviewThreadState[],
): ReviewThread[] {
  const reviewsById = new Map<number | null, RestReview>(
    reviews.map(review => [review.id, review]),
  );
  const statesByNodeId = new Map(threadStates.map(state => [state.comments.nodes[0]?.id, state]));
  const threadsByRootId = new Map<number, ReviewThread>();

  for (const comment of inlineComments) {
    const review = reviewsById.get(comment.pull_request_review_id);
    if (review?.submitted_at === null) {
      continue;
    }
    const post = createInlinePost(comment, review);
    const rootId = comment.in_reply_to_id ?? comment.id;
    const thread = threadsByRootId.get(rootId);
    if (thread) {
      thread.comments.push(post);
      continue;
    }
    const state = statesByNodeId.get(comment.node_id);
    threadsByRootId.set(rootId, {
      id: `thread-${rootId}`,
      reviewId: review?.node_id ?? null,
      path: comment.path,
      diffHunk: comment.diff_hunk,
      isResolved: state?.isResolved ?? false,
      isOutdated: state?.isOutdated ?? false,
      comments: [{ ...post, isMinimized: state?.comments.nodes[0]?.isMinimized ?? false }],
    });
  }
  return [...threadsByRootId.values()];
}

function createInlinePost(
  comment: RestInlineComment,
  review: RestReview | undefined,
): ConversationPost {
  // `created_at` is when the comment was drafted, which can be long before its review is submitted.
  const publishedAt = Math.max(comment.created_at, review?.submitted_at ?? 0);
  // On an inline comment, REST calls both Copilot products `Copilot`.
  return { ...createPost(comment, publishedAt), author: review?.user ?? comment.user };
}

function getReviewOutcome({ state }: RestReview): ReviewOutcome {
  return state === 'DISMISSED' ? 'dismissed' : (getReviewVerdict(state) ?? 'commented');
}
