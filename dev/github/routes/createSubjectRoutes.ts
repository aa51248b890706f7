import { Router } from 'express';
import type { FakeGitHub } from '../FakeGitHub';
import type { FakeThread } from '../FakeThread';
import { formatTimestamp, getCommitSha, getSubjectWebUrl } from '../urls';
import { handleSubject } from './handleSubject';
import { createUserPayload, type Schemas } from './restPayloads';

type CommitCommentPayload = Pick<
  Schemas['commit-comment'],
  'id' | 'html_url' | 'user' | 'body' | 'created_at'
>;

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

  router.get(
    '/commits/:sha',
    handleSubject(
      github,
      ({ subject }, { params }) => getCommitSha(subject) === params.sha,
      createAuthoredPayload,
    ),
  );

  router.get(
    '/comments/:id',
    handleSubject(
      github,
      ({ comments }, { params }) => comments.some(comment => String(comment.id) === params.id),
      ({ comments, subject }, { params }): CommitCommentPayload | undefined => {
        const comment = comments.find(({ id }) => String(id) === params.id);
        return (
          comment && {
            id: comment.id,
            html_url: `${getSubjectWebUrl(github.webUrl, subject)}#commitcomment-${comment.id}`,
            user: comment.author && createUserPayload(github, comment.author),
            body: comment.body,
            created_at: formatTimestamp(comment.createdAt),
          }
        );
      },
    ),
  );

  return router;
}
