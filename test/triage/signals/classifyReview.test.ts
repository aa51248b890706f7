import { classifyReview } from '../../../src/triage/signals/classifyReview';
import { ACTIONABLE_REVIEW, NITPICK_REVIEW } from '../../support/ruleFixtures';

const EMPTY_REVIEW = {
  body: '',
  inlineBodies: [],
  hasUnfetchedInlineComments: false,
  verdict: null,
};

test.each([
  ['_🧹 Nitpick_ | _🔵 Trivial_\n\nRename it.', 'nitpickOnly'],
  ['_:broom: Nitpick (assertive)_\r\n\r\nRename it.', 'nitpickOnly'],
  ['_📐 Maintainability & Code Quality_ | _🔵 Trivial_ | _⚡ Quick win_', 'nitpickOnly'],
  ['[nitpick] Rename it.', 'nitpickOnly'],
  ['**Nit**: rename it.', 'nitpickOnly'],
  ['Trivial inputs crash this function.', 'actionable'],
  ['Unit: this is in seconds.', 'actionable'],
])('classifies the inline comment %j as %s', (body, expectedClass) => {
  expect(classifyReview({ ...EMPTY_REVIEW, inlineBodies: [body] })).toBe(expectedClass);
});

test.each([
  ['🔇 Additional comments (3)', 'nitpickOnly'],
  ['⚠️ Outside diff range comments (1)', 'actionable'],
  ['🧹 Outside diff range and nitpick comments (2)', 'actionable'],
  ['♻️ Duplicate comments (1)', 'actionable'],
  ['🟠 Major comments (4)', 'actionable'],
  ['🛑 Comments failed to post (1)', 'actionable'],
])('classifies nitpicks with the section "%s" as %s', (title, expectedClass) => {
  const body = `${NITPICK_REVIEW.body}<details>\n<summary>${title}</summary></details>`;

  expect(classifyReview({ ...EMPTY_REVIEW, body })).toBe(expectedClass);
});

test.each([
  ['an inline finding', { inlineBodies: [ACTIONABLE_REVIEW.comments[0].body] }],
  ['a request for changes', { verdict: 'changesRequested' }],
  [
    'a posted finding that is absent',
    { body: NITPICK_REVIEW.body.replace('posted: 0', 'posted: 1') },
  ],
])('classifies nitpicks with %s as actionable', (_name, overrides) => {
  expect(classifyReview({ ...EMPTY_REVIEW, ...NITPICK_REVIEW, ...overrides })).toBe('actionable');
});

test('finds nothing in an empty approval', () => {
  expect(classifyReview({ ...EMPTY_REVIEW, verdict: 'approved' })).toBe('noFindings');
});
