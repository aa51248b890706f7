import { device, github } from '../support/environment';
import { launchConnected, press } from '../support/renderedApp';
import { queryInbox, queryRow } from '../support/renderedInbox';
import { backgroundAndReturn, queryLockScreen } from '../support/renderedLock';

test('failed biometrics keep the inbox hidden after a return from the background', async () => {
  github.addThread({ title: 'Retry payments' });
  await launchConnected();
  await press('Settings');
  await press('Biometric lock', 'switch');
  await press(/^Lock after/);
  await press('Immediately', 'radio');
  await press('Back');
  expect(queryRow('Retry payments')).toBeVisible();
  device.biometrics.result.set('failure');

  await backgroundAndReturn();

  expect(queryLockScreen()).toBeVisible();
  expect(queryInbox()).toBeNull();
  expect(queryRow('Retry payments')).toBeNull();
});
