import type { ActorKind } from '../types/actor';
import { parseBodySeverity } from './signals/parseBodySeverity';
import { parseSeverity } from './parseSeverity';
import { isSecuritySubjectType } from './subjectPredicates';

const SCANNER_LOGINS = ['gitguardian[bot]', 'github-advanced-security[bot]'];
const TITLE_MARKER_PATTERN = /\[security\]|\bCVE-\d{4}-\d{4,}|\bGHSA(?:-[a-z\d]{4}){3}\b/i;
const DEPENDABOT_FOOTER_PATTERN = /automated security fix PRs/i;
const SNYK_FIX_TITLE_PATTERN = /\bfix for\b|\bsecurity upgrade\b|\bvulnerabilit(?:y|ies)\b/i;

interface SecurityEvidence {
  reason: string;
  /** GitHub's own type name, such as `RepositoryVulnerabilityAlert`. */
  subjectType: string;
  title: string;
  body: string | null;
  authorLogin: string | null;
  authorKind: ActorKind | null;
  /** The authors of comments and reviews. */
  commenterLogins: string[];
}

export function isSecurityItem(evidence: SecurityEvidence): boolean {
  return (
    evidence.reason === 'security_alert' ||
    isSecuritySubjectType(evidence.subjectType) ||
    evidence.commenterLogins.some(login => SCANNER_LOGINS.includes(login.toLowerCase())) ||
    (evidence.authorKind === 'bot' && hasSecurityMarker(evidence))
  );
}

function hasSecurityMarker(evidence: SecurityEvidence): boolean {
  return (
    TITLE_MARKER_PATTERN.test(evidence.title) ||
    DEPENDABOT_FOOTER_PATTERN.test(evidence.body ?? '') ||
    isSnykFix(evidence)
  );
}

/** Snyk also opens routine upgrades, which name no finding. */
function isSnykFix({ title, body, authorLogin }: SecurityEvidence): boolean {
  const isFromSnyk = /^snyk\b/i.test(authorLogin ?? '') || /\[snyk\]/i.test(title);
  return (
    isFromSnyk &&
    (SNYK_FIX_TITLE_PATTERN.test(title) ||
      parseSeverity(title) !== null ||
      parseBodySeverity(body ?? '') !== null)
  );
}
