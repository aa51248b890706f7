import { mapValues } from 'es-toolkit';
import { Router, type Request, type Response } from 'express';
import { FAKE_CLIENT_ID } from '../clientId';
import { DEVICE_CODE_LIFETIME_SEC } from '../FakeAuthorization';
import type { FakeGitHub } from '../FakeGitHub';

const DEVICE_GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:device_code';
const POLL_TOLERANCE_MS = 1000;

export function createOAuthRoutes(github: FakeGitHub): Router {
  const router = Router();

  router.post(['/device/code', '/oauth/access_token'], (request, response, next) => {
    if (request.body?.client_id === FAKE_CLIENT_ID) {
      next();
    } else {
      sendFields(request, response, { error: 'incorrect_client_credentials' });
    }
  });

  router.post('/device/code', (request, response) => {
    if (!github.authorization.isDeviceFlowEnabled) {
      sendFields(request, response.status(400), { error: 'device_flow_disabled' });
      return;
    }
    const code = github.authorization.createDeviceCode(String(request.body.scope).split(' '));
    sendFields(request, response, {
      device_code: code.deviceCode,
      user_code: code.userCode,
      verification_uri: `${github.webUrl}/login/device`,
      expires_in: DEVICE_CODE_LIFETIME_SEC,
      interval: code.intervalSec,
    });
  });

  // Errors of this endpoint have status 200.
  router.post('/oauth/access_token', (request, response) =>
    sendFields(request, response, exchangeGrant(github, request.body)),
  );

  return router;
}

function exchangeGrant(github: FakeGitHub, fields: Record<string, string>): object {
  const { authorization } = github;
  if (fields.grant_type === 'refresh_token') {
    return (
      authorization.redeemRefreshToken(fields.refresh_token ?? '') ?? { error: 'bad_refresh_token' }
    );
  }
  if (fields.grant_type !== DEVICE_GRANT_TYPE) {
    return { error: 'unsupported_grant_type' };
  }
  const code = authorization.deviceCodes.find(
    ({ deviceCode }) => deviceCode === fields.device_code,
  );
  if (!code) {
    return { error: 'incorrect_device_code' };
  }
  if (github.getTime() >= code.expiresAt) {
    return { error: 'expired_token' };
  }

  const now = github.clock.getTime();
  const isTooEarly =
    code.lastPolledAt !== null &&
    now - code.lastPolledAt < code.intervalSec * 1000 - POLL_TOLERANCE_MS;
  code.lastPolledAt = now;
  if (isTooEarly) {
    code.intervalSec += 5;
    return { error: 'slow_down', interval: code.intervalSec };
  }
  if (code.status !== 'approved') {
    return { error: code.status === 'denied' ? 'access_denied' : 'authorization_pending' };
  }
  return authorization.issueOAuthToken(code.scopes);
}

function sendFields(request: Request, response: Response, fields: object): void {
  if (request.get('Accept') === 'application/json') {
    response.json(fields);
  } else {
    response
      .type('application/x-www-form-urlencoded')
      .send(new URLSearchParams(mapValues(fields, String)).toString());
  }
}
