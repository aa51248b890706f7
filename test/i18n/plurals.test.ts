import { i18n } from '../../src/i18n';

// Hermes has no Intl.PluralRules.
beforeAll(() => {
  delete Intl.PluralRules;
});

test.each([
  [0, 'No matches'],
  [1, '1 match'],
  [1200, '1,200 matches'],
])('selects the plural form for count=%d without Intl.PluralRules', (count, expectedText) => {
  expect(i18n.t('rules:matchCount', { count })).toBe(expectedText);
});
