import * as v from 'valibot';
import type { Account, Credentials } from '../../../types/account';
import type { Services } from '../../../types/services';
import { waitForDelay } from '../../cancellation';
import { isFailure } from '../GitHubError';
import { exchangeGrant } from './exchangeGrant';
import { fetchAccount } from './fetchAccount';
import { sendOAuthRequest, type OAuthErrorBody } from './sendOAuthRequest';

export const REQUIRED_SCOPES = ['notifications', 'repo'];
const SLOW_DOWN_INCREMENT_SEC = 5;
const ACCOUNT_RETRY_DELAY_MS = 5000;

export interface DeviceCode {
  deviceCode: string;
  userCode: string;
  verificationUrl: string;
  expiresAt: number;
  intervalSec: number;
}

export type DeviceFlowFailure = 'denied' | 'expired' | 'configuration';

export class DeviceFlowError extends Error {
  constructor(readonly failure: DeviceFlowFailure) {
    super(`Device flow ended with failure=${failure}.`);
    this.name = 'DeviceFlowError';
  }
}

const FAILURE_BY_ERROR_CODE: Record<string, DeviceFlowFailure> = {
  access_denied: 'denied',
  expired_token: 'expired',
  token_expired: 'expired',
  incorrect_device_code: 'expired',
};

const deviceCodeSchema = v.object({
  device_code: v.string(),
  user_code: v.string(),
  verification_uri: v.string(),
  expires_in: v.number(),
  interval: v.number(),
});

export async function requestDeviceCode(
  services: Services,
  signal: AbortSignal,
): Promise<DeviceCode> {
  const body = await sendOAuthRequest(
    services,
    {
      path: '/login/device/code',
      fields: { scope: REQUIRED_SCOPES.join(' ') },
      schema: deviceCodeSchema,
    },
    signal,
  );
  if ('error' in body) {
    throw new DeviceFlowError('configuration');
  }
  return {
    deviceCode: body.device_code,
    userCode: body.user_code,
    verificationUrl: body.verification_uri,
    expiresAt: services.clock.getTime() + body.expires_in * 1000,
    intervalSec: body.interval,
  };
}

/** Polls until the user approves or denies `code`, or until it expires. */
export async function pollForCredentials(
  services: Services,
  code: DeviceCode,
  signal: AbortSignal,
): Promise<Credentials> {
  let { intervalSec } = code;
  while (services.clock.getTime() < code.expiresAt) {
    await waitForDelay(services.clock, intervalSec * 1000, signal);
    const body = await requestCredentials(services, code, signal);
    if (!('error' in body)) {
      return body;
    }
    if (body.error === 'slow_down') {
      intervalSec = body.interval ?? intervalSec + SLOW_DOWN_INCREMENT_SEC;
    } else if (body.error !== 'authorization_pending') {
      throw new DeviceFlowError(FAILURE_BY_ERROR_CODE[body.error] ?? 'configuration');
    }
  }
  throw new DeviceFlowError('expired');
}

async function requestCredentials(
  services: Services,
  code: DeviceCode,
  signal: AbortSignal,
): Promise<Credentials | OAuthErrorBody> {
  const fields = {
    device_code: code.deviceCode,
    grant_type: 'urn:ietf:params:oauth:grant-type:device_code',
  };
  try {
    return await exchangeGrant(services, fields, signal);
  } catch (error) {
    // The system closes the app's sockets while the user is in the browser.
    if (isFailure(error, 'network', 'server')) {
      return { error: 'authorization_pending' };
    }
    throw error;
  }
}

/** Retries after a network or server failure, because a device code yields its token only once. */
export async function pollForAccount(
  services: Services,
  { accessToken }: Credentials,
  signal: AbortSignal,
): Promise<Account> {
  while (true) {
    try {
      return await fetchAccount(services, accessToken, signal);
    } catch (error) {
      if (!isFailure(error, 'network', 'server')) {
        throw error;
      }
    }
    await waitForDelay(services.clock, ACCOUNT_RETRY_DELAY_MS, signal);
  }
}
