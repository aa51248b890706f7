import { calculateQueryPoints } from '../../dev/github/graphql/calculateQueryPoints';

test.each([
  [1, '{ viewer { login } }'],
  [
    51,
    '{ viewer { repositories(first: 100) { nodes { issues(first: 50) { nodes { labels(first: 60) { totalCount } } } } } } }',
  ],
  [
    51,
    '{ viewer { repositories(first: 100) { nodes { ...Issues } } } } fragment Issues on Repository { issues(last: 50) { nodes { labels(first: 60) { totalCount } } } }',
  ],
])('charges %i points for %s', (expectedPoints, query) => {
  expect(calculateQueryPoints({ query })).toBe(expectedPoints);
});
