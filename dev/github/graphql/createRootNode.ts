import type { FakeGitHub } from '../FakeGitHub';
import type { FakeThread } from '../FakeThread';
import { createConnection, TypedError, type PageArguments } from './connections';
import { createPullRequestNode, createReleaseNode, createSubjectNode } from './subjectNodes';

export function createRootNode(github: FakeGitHub): object {
  return {
    repository: ({ owner, name }: { owner: string; name: string }) =>
      createRepositoryNode(github, `${owner}/${name}`),
    search({ query, ...page }: PageArguments & { query: string }) {
      if (!query.startsWith('is:pr is:open review-requested:@me')) {
        throw new Error(`The fake server does not implement search query="${query}".`);
      }
      const threads = github.threads
        .filter(thread => isAwaitingViewerReview(github, thread))
        .sort((first, second) => second.updatedAt - first.updatedAt);
      return createConnection(threads, page, thread => createPullRequestNode(github, thread));
    },
  };
}

function isAwaitingViewerReview(
  github: FakeGitHub,
  { subject, requestedReviewers }: FakeThread,
): boolean {
  return (
    subject.access === 'granted' &&
    (subject.state === 'open' || subject.state === 'draft') &&
    requestedReviewers.some(reviewer => reviewer === github.viewer || reviewer === 'viewerTeam')
  );
}

function createRepositoryNode(github: FakeGitHub, repo: string): object {
  const threads = github.findRepositoryThreads(repo);
  if (threads.every(({ subject }) => subject.access === 'repositoryDeleted')) {
    throw new TypedError('NOT_FOUND', `Could not resolve to a Repository with the name '${repo}'.`);
  }

  function getThread(type: string, number: number): FakeThread {
    const thread = threads.find(
      ({ subject }) => subject.type === type && subject.number === number,
    );
    if (thread?.subject.access === 'forbidden') {
      throw new TypedError('FORBIDDEN', 'Resource protected by organization SAML enforcement.');
    }
    if (thread?.subject.access !== 'granted') {
      throw new TypedError(
        'NOT_FOUND',
        `Could not resolve to a ${type} with the number of ${number}.`,
      );
    }
    return thread;
  }

  return {
    pullRequest: ({ number }: { number: number }) =>
      createPullRequestNode(github, getThread('PullRequest', number)),
    issue: ({ number }: { number: number }) =>
      createSubjectNode(github, getThread('Issue', number)),
    discussion: ({ number }: { number: number }) =>
      createSubjectNode(github, getThread('Discussion', number)),
    releases(page: PageArguments) {
      const releases = threads.filter(
        ({ subject }) => subject.type === 'Release' && subject.access === 'granted',
      );
      return createConnection(releases.reverse(), page, thread =>
        createReleaseNode(github, thread),
      );
    },
  };
}
