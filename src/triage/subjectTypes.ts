const SECURITY_SUBJECT_TYPES = [
  'RepositoryVulnerabilityAlert',
  'RepositoryDependabotAlertsThread',
  'RepositoryAdvisory',
];

export function isSecuritySubjectType(remoteSubjectType: string): boolean {
  return SECURITY_SUBJECT_TYPES.includes(remoteSubjectType);
}
