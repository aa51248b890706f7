import { TOKEN_REQUEST, USER_REQUEST } from '../../dev/github/requestMatchers';
import { clock, device, findRequests, github, HOUR, SECOND } from '../support/environment';
import { advanceClock, answerDeviceCode, launchApp, pressControl } from '../support/renderedApp';
import { queryInbox } from '../support/renderedInbox';

beforeEach(async () => {
  await launchApp();
  await pressControl('Connect account');
});

test.each(['connectionReset', 503])(
  'keeps the granted token when /user fails with %s',
  async fault => {
    github.traffic.addFault(USER_REQUEST, fault, 1);
    await answerDeviceCode('approved');

    await advanceClock(5 * SECOND);

    expect(queryInbox()).toBeOnTheScreen();
    expect(findRequests(TOKEN_REQUEST)).toHaveLength(1);
  },
);

test('stores the refresh token and the expiry of an expiring token', async () => {
  github.options.tokensExpire = true;

  await answerDeviceCode('approved');

  expect(await device.keychain.readCredentials()).toMatchObject({
    refreshToken: expect.stringMatching(/^ghr_/),
    expiresAt: clock.getTime() + 8 * HOUR,
  });
});
