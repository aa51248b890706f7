import { FakeGitHub } from '../../dev/github/FakeGitHub';
import { executeQuery } from '../../dev/github/graphql/executeQuery';

test.each([
  ['an unknown field', '{ viewer { shoeSize } }', /Cannot query field "shoeSize"/],
  ['an unused fragment', '{ viewer { login } } fragment Unused on User { id }', /never used/],
])("rejects a query with %s, as GitHub's schema does", (_name, query, expectedMessage) => {
  const github = new FakeGitHub({ getTime: () => 0 });

  expect(executeQuery(github, { query }).errors[0].message).toMatch(expectedMessage);
});
