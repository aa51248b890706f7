import { device, github } from '../support/environment';
import { launchConnectedApp, pressControl } from '../support/renderedApp';
import { queryInbox, queryRow } from '../support/renderedInbox';
import { queryLockScreen, suspendAndResumeApp } from '../support/renderedLock';

test('failed biometrics keep the inbox hidden after a return from the background', async () => {
  github.addThread({ title: 'Retry payments' });
  await launchConnectedApp();
  await pressControl('Settings');
  await pressControl('Biometric lock', 'switch');
  await pressControl(/^Lock after/);
  await pressControl('Immediately', 'radio');
  await pressControl('Back');
  expect(queryRow('Retry payments')).toBeVisible();
  device.biometrics.result.set('failure');

  await suspendAndResumeApp();

  expect(queryLockScreen()).toBeVisible();
  expect(queryInbox()).toBeNull();
  expect(queryRow('Retry payments')).toBeNull();
});
