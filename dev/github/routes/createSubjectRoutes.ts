import { Router, type Request } from 'express';
import type { FakeGitHub } from '../FakeGitHub';
import type { FakeThread } from '../FakeThread';
import { formatTimestamp, getCommitSha, getSubjectWebUrl } from '../urls';
import { handleSubject } from './handleSubject';
import { createUserPayload, type Schemas } from './restPayloads';
import { selectPage } from './selectPage';

type CommitCommentPayload = Pick<Schemas['commit-comment'], 'id' | 'user' | 'body' | 'created_at'>;

/** Releases, commits and commit comments. */
export function createSubjectRoutes(github: FakeGitHub): Router {
  const router = Router({ mergeParams: true });

  const createAuthoredPayload = ({
    subject,
  }: FakeThread): Pick<Schemas['commit'], 'html_url' | 'author'> => ({
    html_url: getSubjectWebUrl(github.webUrl, subject),
    author: subject.author && createUserPayload(github, subject.author),
  });

  router.get(
    '/releases/:id',
    handleSubject(
      github,
      ({ subject }, { params }) =>
        subject.type === 'Release' && String(subject.number) === params.id,
      createAuthoredPayload,
    ),
  );

  router.get('/commits/:sha', handleSubject(github, isRequestedCommit, createAuthoredPayload));

  router.get(
    '/commits/:sha/comments',
    handleSubject(github, isRequestedCommit, ({ comments }, request, response) =>
      selectPage(github, request, response, comments, { default: 30, max: 100 }).map(
        (comment): CommitCommentPayload => ({
          id: comment.id,
          user: comment.author && createUserPayload(github, comment.author),
          body: comment.body,
          created_at: formatTimestamp(comment.createdAt),
        }),
      ),
    ),
  );

  return router;
}

function isRequestedCommit({ subject }: FakeThread, { params }: Request): boolean {
  return getCommitSha(subject) === params.sha;
}
