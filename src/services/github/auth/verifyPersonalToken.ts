import type { Account, Credentials } from '../../../types/account';
import type { Services } from '../../../types/services';
import { isFailure } from '../GitHubError';
import { fetchAccount } from './fetchAccount';

export type PersonalTokenProblem =
  'empty' | 'malformed' | 'fineGrained' | 'invalid' | 'missingScope';

/** Whitespace, zero-width characters, and straight or typographic quotes. */
const IGNORED_CHARACTERS = /[\s\u200B-\u200F\u2060"'`‘’‚“”„«»]/g;

/** GitHub's tokens have at most 255 characters. */
const TOKEN_PATTERN = /^\w{1,255}$/;

/** Resolves with the account of the token in `input`, or with the reason why it cannot be used. */
export async function verifyPersonalToken(
  services: Services,
  input: string,
  signal: AbortSignal,
): Promise<{ account: Account; credentials: Credentials } | { problem: PersonalTokenProblem }> {
  const accessToken = input
    .replace(IGNORED_CHARACTERS, '')
    .replace(/^(gh[a-z]|github_pat)_/i, prefix => prefix.toLowerCase());
  if (accessToken === '') {
    return { problem: 'empty' };
  }
  if (accessToken.startsWith('github_pat_')) {
    return { problem: 'fineGrained' };
  }
  if (!TOKEN_PATTERN.test(accessToken)) {
    return { problem: 'malformed' };
  }
  try {
    const account = await fetchAccount(services, accessToken, signal);
    // `repo` also permits every notification endpoint.
    return account.scopes.includes('repo')
      ? { account, credentials: { accessToken, isPasted: true } }
      : { problem: 'missingScope' };
  } catch (error) {
    if (isFailure(error, 'unauthorized')) {
      return { problem: 'invalid' };
    }
    throw error;
  }
}
