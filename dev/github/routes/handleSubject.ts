import type { Request, RequestHandler, Response } from 'express';
import type { FakeGitHub } from '../FakeGitHub';
import type { FakeThread } from '../FakeThread';

/** Handles a route under `/repos/:owner/:name`, with GitHub's responses for renames and lost access. */
export function handleSubject(
  github: FakeGitHub,
  isRequestedSubject: (thread: FakeThread, request: Request) => boolean,
  createBody: (thread: FakeThread, request: Request, response: Response) => unknown,
): RequestHandler {
  return (request, response, next) => {
    const repo = `${request.params.owner}/${request.params.name}`;
    const thread = github
      .findRepositoryThreads(repo)
      .find(candidate => isRequestedSubject(candidate, request));
    if (thread?.subject.access === 'forbidden') {
      response
        .status(403)
        .json({ message: 'Resource protected by organization SAML enforcement.' });
    } else if (thread?.subject.access !== 'granted') {
      next();
    } else if (thread.subject.renamedTo && thread.subject.renamedTo !== repo) {
      response
        .status(301)
        .location(request.originalUrl.replace(repo, thread.subject.renamedTo))
        .json({ message: 'Moved Permanently' });
    } else {
      response.json(createBody(thread, request, response));
    }
  };
}
