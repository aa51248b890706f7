import type { components } from '@octokit/openapi-types';
import type { FakeAccount } from '../accounts';
import type { FakeGitHub } from '../FakeGitHub';
import type { FakeThread } from '../FakeThread';
import { formatTimestamp, getAvatarUrl, getSubjectApiPath } from '../urls';

export type Schemas = components['schemas'];

export function createUserPayload(
  github: FakeGitHub,
  account: FakeAccount,
): Schemas['simple-user'] {
  const url = `${github.apiUrl}/users/${account.restLogin}`;
  return {
    id: account.id,
    node_id: `U_${account.id}`,
    login: account.restLogin,
    type: account.type,
    site_admin: false,
    gravatar_id: '',
    avatar_url: getAvatarUrl(github.webUrl, account),
    html_url: `${github.webUrl}/${account.login}`,
    url,
    ...createUrlFields(url, [
      'events',
      'followers',
      'following',
      'gists',
      'organizations',
      'received_events',
      'repos',
      'starred',
      'subscriptions',
    ]),
  };
}

/** The OpenAPI description declares both subject URLs as non-null, but GitHub sends null. */
type ThreadPayload = Omit<Schemas['thread'], 'subject'> & {
  subject: { [Field in keyof Schemas['thread']['subject']]: string | null };
};

export function createThreadPayload(github: FakeGitHub, thread: FakeThread): ThreadPayload {
  const { subject } = thread;
  const createApiUrl = (path: string | null): string | null => path && github.apiUrl + path;
  const url = `${github.apiUrl}/notifications/threads/${thread.id}`;
  return {
    id: thread.id,
    unread: thread.unread,
    reason: thread.reason,
    updated_at: formatTimestamp(thread.updatedAt),
    last_read_at: thread.lastReadAt === null ? null : formatTimestamp(thread.lastReadAt),
    subject: {
      title: subject.title,
      type: subject.type,
      url: createApiUrl(getSubjectApiPath(subject)),
      latest_comment_url: createApiUrl(getLatestCommentPath(github, thread)),
    },
    repository: createRepositoryPayload(github, subject.repo),
    url,
    subscription_url: `${url}/subscription`,
  };
}

function getLatestCommentPath(
  github: FakeGitHub,
  { subject, latestActivity, comments }: FakeThread,
): string | null {
  if (latestActivity === 'comment' && subject.type !== 'Discussion') {
    const segment = subject.type === 'Commit' ? 'comments' : 'issues/comments';
    return `/repos/${subject.repo}/${segment}/${comments.at(-1)?.id}`;
  }
  const isNull =
    latestActivity === 'review' ||
    (latestActivity === 'push' && github.options.latestCommentUrlAfterPush === 'null');
  return isNull ? null : getSubjectApiPath(subject);
}

const REPOSITORY_RESOURCES = [
  'archive',
  'assignees',
  'blobs',
  'branches',
  'collaborators',
  'comments',
  'commits',
  'compare',
  'contents',
  'contributors',
  'deployments',
  'downloads',
  'events',
  'forks',
  'git_commits',
  'git_refs',
  'git_tags',
  'hooks',
  'issue_comment',
  'issue_events',
  'issues',
  'keys',
  'labels',
  'languages',
  'merges',
  'milestones',
  'notifications',
  'pulls',
  'releases',
  'stargazers',
  'statuses',
  'subscribers',
  'subscription',
  'tags',
  'teams',
  'trees',
] as const;

function createRepositoryPayload(github: FakeGitHub, repo: string): Schemas['minimal-repository'] {
  const [owner = '', name = ''] = repo.split('/');
  const url = `${github.apiUrl}/repos/${repo}`;
  return {
    id: 1,
    node_id: `R_${name}`,
    name,
    full_name: repo,
    owner: createUserPayload(github, { id: 1, login: owner, restLogin: owner, type: 'User' }),
    private: true,
    fork: false,
    description: null,
    html_url: `${github.webUrl}/${repo}`,
    url,
    ...createUrlFields(url, REPOSITORY_RESOURCES),
  };
}

/** The app reads none of these links. They give the responses GitHub's real size. */
function createUrlFields<Name extends string>(
  baseUrl: string,
  names: readonly Name[],
): Record<`${Name}_url`, string> {
  return Object.assign({}, ...names.map(name => ({ [`${name}_url`]: `${baseUrl}/${name}` })));
}
