import { Router, type Request } from 'express';
import type { FakeGitHub } from '../FakeGitHub';
import type { FakeThread } from '../FakeThread';
import {
  createCommentPayload,
  createInlineCommentPayloads,
  createIssuePayload,
  createPullRequestPayload,
  createReviewPayload,
} from './conversationPayloads';
import { handleSubject } from './handleSubject';
import { selectPage } from './selectPage';

const PAGE_SIZES = { default: 30, max: 100 };

/** Pull requests and issues, with their comments and reviews. */
export function createConversationRoutes(github: FakeGitHub): Router {
  const router = Router({ mergeParams: true });

  /** A body that is an array is paged. */
  function addRoute(path: string, createBody: (thread: FakeThread) => object): void {
    router.get(
      path,
      handleSubject(github, isRequestedSubject, (thread, request, response) => {
        const body = createBody(thread);
        return Array.isArray(body) ? selectPage(github, request, response, body, PAGE_SIZES) : body;
      }),
    );
  }

  addRoute('/issues/:number', thread => createIssuePayload(github, thread));
  addRoute('/issues/:number/comments', ({ comments }) =>
    comments.map(comment => createCommentPayload(github, comment)),
  );
  addRoute('/pulls/:number', thread => createPullRequestPayload(github, thread));
  addRoute('/pulls/:number/reviews', ({ reviews }) =>
    reviews.map(review => createReviewPayload(github, review)),
  );
  addRoute('/pulls/:number/comments', ({ reviews }) =>
    reviews.flatMap(review => createInlineCommentPayloads(github, review)),
  );

  return router;
}

/** Every pull request is also an issue. */
function isRequestedSubject({ subject }: FakeThread, { params, path }: Request): boolean {
  const hasRequestedType =
    subject.type === 'PullRequest' || (subject.type === 'Issue' && path.startsWith('/issues/'));
  return hasRequestedType && String(subject.number) === params.number;
}
