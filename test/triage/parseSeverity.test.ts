import { parseSeverity } from '../../src/triage/parseSeverity';
import titles from '../fixtures/titles.json';

test.each(titles)('gives $expectedSeverity for $title', ({ title, expectedSeverity }) => {
  expect(parseSeverity(title)).toBe(expectedSeverity);
});

test.each([
  ['The risk is HIGH.', 'high'],
  ['Upgrade lodash to fix a critical vulnerability', 'critical'],
  ['Update the runbook for high load', 'high'],
  ['[Low] Bump critical from 6.0.0 to 6.0.1', 'low'],
  ['Bump critical from 6.0.0 to 6.0.1 (critical)', 'critical'],
])('reads the severity of %s', (title, expectedSeverity) => {
  expect(parseSeverity(title)).toBe(expectedSeverity);
});

test.each([
  'Bump ws, critical and low in /site',
  'Update Rust crate critical to v2',
  'Update Terraform critical to v2',
  'Update GitHub Action critical to v2',
  'Update critical orb to v2',
  'Update critical requirement from ^1.0 to ^2.0',
  'Bump the "high" group with 2 updates',
  'Potential security vulnerability found in the critical dependency',
  'A security advisory on critical affects at least one of your repositories',
  'Remove critical.css and config.high',
  'Ask @low about high_water',
  'Rename lowé',
])('gives no severity for %s', title => {
  expect(parseSeverity(title)).toBeNull();
});
