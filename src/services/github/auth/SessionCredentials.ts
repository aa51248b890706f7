import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import type { Credentials } from '../../../types/account';
import type { Services } from '../../../types/services';
import { throwIfCanceled } from '../../cancellation';
import { GitHubError, isFailure } from '../GitHubError';
import { exchangeGrant } from './exchangeGrant';

const REFRESH_MARGIN_MS = 5 * 60_000;

/** Supplies the access token of one session, refreshes it, and decides when the session expires. */
export class SessionCredentials {
  /** A refresh token is valid once, so refreshes must not overlap. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly services: Services,
    private readonly signal: AbortSignal,
    private readonly onSessionExpired: () => void,
  ) {}

  /** Refreshes a token that is about to expire. */
  async getAccessToken(): Promise<string> {
    const { accessToken, expiresAt = Infinity } = await this.readCredentials();
    const isRefreshDue = this.services.clock.getTime() >= expiresAt - REFRESH_MARGIN_MS;
    return isRefreshDue ? this.replaceAccessToken(accessToken) : accessToken;
  }

  /** Resolves with the token that replaces `staleToken`. Without one, the session expires. */
  replaceAccessToken(staleToken: string): Promise<string> {
    return this.mutex.runExclusive(async () => {
      const { accessToken, refreshToken } = await this.readCredentials();
      if (accessToken !== staleToken) {
        return accessToken;
      }
      const credentials = refreshToken ? await this.redeemRefreshToken(refreshToken) : null;
      if (!credentials) {
        await this.expireSession();
        throw new GitHubError('unauthorized', 'The access token has no valid refresh token.');
      }
      // TokenStore keeps the credentials in memory and retries a failed write.
      await this.services.tokenStore.writeCredentials(credentials).catch(noop);
      return credentials.accessToken;
    });
  }

  /** Expires the session, unless `rejectedToken` has been replaced in the meantime. */
  discardAccessToken(rejectedToken: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if ((await this.readCredentials()).accessToken === rejectedToken) {
        await this.expireSession();
      }
    });
  }

  private async readCredentials(): Promise<Credentials> {
    const credentials = await this.services.tokenStore.readCredentials();
    // After this session has stopped, TokenStore can hold the credentials of the next one.
    throwIfCanceled(this.signal);
    if (!credentials) {
      throw new GitHubError('unauthorized', 'TokenStore holds no credentials.');
    }
    return credentials;
  }

  /** Resolves with null when GitHub refuses `refreshToken`. */
  private async redeemRefreshToken(refreshToken: string): Promise<Credentials | null> {
    if (this.services.tokenStore.areWritesSuspended()) {
      // The new tokens would exist only in memory, and the stored ones would be invalid.
      throw new GitHubError('unauthorized', 'The token refresh is deferred until the unlock.');
    }
    const fields = { grant_type: 'refresh_token', refresh_token: refreshToken };
    const body = await exchangeGrant(this.services, fields, this.signal).catch((error: unknown) => {
      // GitHub did not refuse the caller's request, so a queued mutation must not be reverted.
      throw isFailure(error, 'server', 'forbidden', 'notFound', 'rejected')
        ? new GitHubError('network', 'The token endpoint responded with an HTTP error.')
        : error;
    });
    return 'error' in body ? null : body;
  }

  private async expireSession(): Promise<void> {
    this.onSessionExpired();
    // A token that stays in an unavailable keychain gets another 401 after the next launch.
    await this.services.tokenStore.deleteCredentials().catch(noop);
  }
}
