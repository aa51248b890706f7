import type { Post, SubjectSnapshot } from '../../../types/subject';
import type { PostNode } from './subjectSchemas';

export function createComment({ author, createdAt, body }: PostNode): Post {
  return {
    kind: 'comment',
    author,
    createdAt,
    body,
    inlineBodies: [],
    hasUnfetchedInlineComments: false,
    verdict: null,
  };
}

/** Creates a snapshot in which every field that `fields` omits is empty. */
export function createSnapshot(
  subject: PostNode & { url: string },
  fields: Partial<SubjectSnapshot> = {},
): SubjectSnapshot {
  return {
    url: subject.url,
    description: { ...createComment(subject), kind: 'description' },
    state: null,
    checks: null,
    headBranch: null,
    requestEvents: [],
    hasDirectReviewRequest: false,
    hasTeamReviewRequest: false,
    viewerReviewedAt: null,
    incompleteUntil: null,
    ...fields,
    posts: [...(fields.posts ?? [])].sort((first, second) => first.createdAt - second.createdAt),
  };
}
