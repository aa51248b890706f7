import { parseBodySeverity } from '../../../src/triage/signals/parseBodySeverity';
import { SNYK_FIX_BODY } from '../../support/ruleFixtures';

test.each([
  ["Snyk's highest badge", 'high', SNYK_FIX_BODY],
  ['a label', 'medium', '**Severity:** Moderate'],
  ['a CVSS score', 'critical', '#### Severity\r\n- CVSS Score: 9.8 / 10 (Critical)'],
  ['prose', null, 'This is a critical update with high impact.'],
  ['quoted release notes', null, '### Release Notes\n\nSeverity: High'],
])('reads %s as %s', (_name, expectedSeverity, body) => {
  expect(parseBodySeverity(body)).toBe(expectedSeverity);
});
