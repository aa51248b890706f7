import type { Thread } from '../../types/thread';
import { encodeRepositoryPath } from './encodeRepositoryPath';

const PATH_BY_SUBJECT_TYPE: Record<string, string> = {
  PullRequest: '/pulls',
  Issue: '/issues',
  Discussion: '/discussions',
  Commit: '/commits',
  Release: '/releases',
  CheckSuite: '/actions',
  WorkflowRun: '/actions',
  RepositoryInvitation: '/invitations',
  RepositoryDependabotAlertsThread: '/security/dependabot',
  RepositoryAdvisory: '/security/advisories',
  AgentSessionThread: '/agents',
};

const ANCHOR_PREFIXES: [RegExp, string][] = [
  [/\/issues\/comments\/(\d+)$/, '#issuecomment-'],
  [/\/pulls\/comments\/(\d+)$/, '#discussion_r'],
  [/\/comments\/(\d+)$/, '#commitcomment-'],
];

/** The page of the thread's subject on GitHub, at its latest comment. */
export function getBrowserUrl(thread: Thread, webUrl: string): string {
  if (thread.repo === '') {
    return `${webUrl}/notifications`;
  }
  const repositoryPath = encodeRepositoryPath(thread.repo);
  const pageUrl = thread.details?.url ?? `${webUrl}/${repositoryPath}${getSubjectPath(thread)}`;
  return pageUrl.includes('#')
    ? pageUrl
    : pageUrl + getCommentAnchor(thread.latestCommentUrl ?? '');
}

function getSubjectPath({ remoteSubjectType, subjectNumber, subjectUrl }: Thread): string {
  const listPath = PATH_BY_SUBJECT_TYPE[remoteSubjectType] ?? '';
  if (subjectNumber !== null && listPath !== '') {
    return `${remoteSubjectType === 'PullRequest' ? '/pull' : listPath}/${subjectNumber}`;
  }
  const commitSha = /\/commits\/([\da-f]+)$/.exec(subjectUrl ?? '')?.[1];
  return commitSha ? `/commit/${commitSha}` : listPath;
}

function getCommentAnchor(latestCommentUrl: string): string {
  for (const [pattern, prefix] of ANCHOR_PREFIXES) {
    const commentId = pattern.exec(latestCommentUrl)?.[1];
    if (commentId) {
      return prefix + commentId;
    }
  }
  return '';
}
