import { randomBytes } from 'node:crypto';
import type { FakeGitHubOptions } from './model';

export const DEVICE_CODE_LIFETIME_SEC = 900;
const TOKEN_LIFETIME_SEC = 8 * 3600;
const REFRESH_TOKEN_LIFETIME_SEC = 184 * 24 * 3600;
const DEFAULT_SCOPES = ['notifications', 'repo'];

interface FakeDeviceCode {
  deviceCode: string;
  userCode: string;
  scopes: string[];
  status: 'pending' | 'approved' | 'denied';
  expiresAt: number;
  intervalSec: number;
  lastPolledAt: number | null;
}

interface FakeToken {
  scopes: string[];
  expiresAt: number;
}

interface TokenResponse {
  access_token: string;
  token_type: 'bearer';
  scope: string;
  expires_in?: number;
  refresh_token?: string;
  refresh_token_expires_in?: number;
}

/** Device codes and tokens. */
export class FakeAuthorization {
  readonly deviceCodes: FakeDeviceCode[] = [];
  isDeviceFlowEnabled = true;
  private readonly accessTokens = new Map<string, FakeToken>();
  private readonly accessTokenByRefreshToken = new Map<string, string>();

  constructor(private readonly environment: { options: FakeGitHubOptions; getTime(): number }) {}

  createDeviceCode(scopes: string[]): FakeDeviceCode {
    const code: FakeDeviceCode = {
      deviceCode: createSecret(40),
      userCode: `${createSecret(4)}-${createSecret(4)}`.toUpperCase(),
      scopes,
      status: 'pending',
      expiresAt: this.environment.getTime() + DEVICE_CODE_LIFETIME_SEC * 1000,
      intervalSec: 5,
      lastPolledAt: null,
    };
    this.deviceCodes.push(code);
    return code;
  }

  issueOAuthToken(scopes: string[] = DEFAULT_SCOPES): TokenResponse {
    const accessToken = `gho_${createSecret(36)}`;
    const response: TokenResponse = {
      access_token: accessToken,
      token_type: 'bearer',
      scope: scopes.join(','),
    };
    if (!this.environment.options.tokensExpire) {
      this.accessTokens.set(accessToken, { scopes, expiresAt: Infinity });
      return response;
    }
    const refreshToken = `ghr_${createSecret(36)}`;
    this.accessTokens.set(accessToken, {
      scopes,
      expiresAt: this.environment.getTime() + TOKEN_LIFETIME_SEC * 1000,
    });
    this.accessTokenByRefreshToken.set(refreshToken, accessToken);
    return {
      ...response,
      expires_in: TOKEN_LIFETIME_SEC,
      refresh_token: refreshToken,
      refresh_token_expires_in: REFRESH_TOKEN_LIFETIME_SEC,
    };
  }

  issuePersonalToken(scopes: string[] = DEFAULT_SCOPES): string {
    const token = `ghp_${createSecret(36)}`;
    this.accessTokens.set(token, { scopes, expiresAt: Infinity });
    return token;
  }

  /** A refresh token is valid once, and its use invalidates the access token that came with it. */
  redeemRefreshToken(refreshToken: string): TokenResponse | null {
    const accessToken = this.accessTokenByRefreshToken.get(refreshToken);
    if (!accessToken) {
      return null;
    }
    this.revokeToken(accessToken);
    this.revokeToken(refreshToken);
    return this.issueOAuthToken();
  }

  /** Null when `accessToken` is unknown, revoked or expired. */
  getScopes(accessToken: string): string[] | null {
    const token = this.accessTokens.get(accessToken);
    return token && token.expiresAt > this.environment.getTime() ? token.scopes : null;
  }

  revokeToken(token: string): void {
    this.accessTokens.delete(token);
    this.accessTokenByRefreshToken.delete(token);
  }

  revokeAllTokens(): void {
    this.accessTokens.clear();
    this.accessTokenByRefreshToken.clear();
  }
}

function createSecret(length: number): string {
  return randomBytes(length / 2).toString('hex');
}
