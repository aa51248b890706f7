import type { SubjectState } from '../types/subject';

const SECURITY_SUBJECT_TYPES = [
  'RepositoryVulnerabilityAlert',
  'RepositoryDependabotAlertsThread',
  'RepositoryAdvisory',
];

export function isSecuritySubjectType(remoteSubjectType: string): boolean {
  return SECURITY_SUBJECT_TYPES.includes(remoteSubjectType);
}

export function isClosedOrMerged(state: SubjectState | null | undefined): boolean {
  return state === 'closed' || state === 'merged';
}
