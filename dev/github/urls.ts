import type { FakeAccount } from './accounts';
import type { FakeSubject } from './model';

const API_SEGMENTS: Record<string, string> = {
  PullRequest: 'pulls',
  Issue: 'issues',
  Discussion: 'discussions',
  Release: 'releases',
};

export function formatTimestamp(time: number): string {
  return new Date(time).toISOString().replace('.000Z', 'Z');
}

export function getCommitSha(subject: FakeSubject): string {
  return subject.number.toString(16).padStart(40, 'c0ffee');
}

/** The path of `subject.url` under the API's URL. */
export function getSubjectApiPath(subject: FakeSubject): string | null {
  if (subject.apiPath !== undefined) {
    return subject.apiPath;
  }
  const repositoryPath = `/repos/${subject.repo}`;
  if (subject.type === 'Commit') {
    return `${repositoryPath}/commits/${getCommitSha(subject)}`;
  }
  if (subject.type === 'RepositoryVulnerabilityAlert') {
    return repositoryPath;
  }
  const segment = API_SEGMENTS[subject.type];
  return segment ? `${repositoryPath}/${segment}/${subject.number}` : null;
}

export function getSubjectWebUrl(webUrl: string, subject: FakeSubject): string {
  const paths: Record<string, string> = {
    PullRequest: `pull/${subject.number}`,
    Issue: `issues/${subject.number}`,
    Discussion: `discussions/${subject.number}`,
    Release: `releases/tag/${encodeURIComponent(subject.title)}`,
    Commit: `commit/${getCommitSha(subject)}`,
  };
  return `${webUrl}/${subject.renamedTo ?? subject.repo}/${paths[subject.type] ?? ''}`;
}

export function getAvatarUrl(webUrl: string, account: FakeAccount): string {
  return `${webUrl}/avatars/${account.login}`;
}
