import { screen } from '@testing-library/react-native';
import { device } from '../../support/environment';
import { launchConnectedApp, pressControl, setAppStatus } from '../../support/renderedApp';
import {
  launchAndUnlockApp,
  queryLockScreen,
  suspendAndResumeApp,
} from '../../support/renderedLock';

function getLockSwitch() {
  return screen.getByRole('switch', { name: 'Biometric lock' });
}

test.each([
  { wasOn: false, result: 'success', isOn: true, item: 'protected' },
  { wasOn: false, result: 'failure', isOn: false, item: 'standard' },
  { wasOn: true, result: 'success', isOn: false, item: 'standard' },
  { wasOn: true, result: 'failure', isOn: true, item: 'protected' },
])(
  'with wasOn=$wasOn, a prompt’s $result leaves isOn=$isOn and the $item item',
  async ({ wasOn, result, isOn, item }) => {
    await (wasOn ? launchAndUnlockApp() : launchConnectedApp());
    await pressControl('Settings');
    device.biometrics.result.set(result);

    await pressControl('Biometric lock', 'switch');

    expect(screen.getByRole('switch', { name: 'Biometric lock', checked: isOn })).toBeOnTheScreen();
    expect(await device.keychain.listItems()).toEqual([item]);
  },
);

test('reports a keychain failure and leaves the lock off', async () => {
  await launchConnectedApp();
  await pressControl('Settings');
  device.keychain.isAvailable = false;

  await pressControl('Biometric lock', 'switch');

  expect(getLockSwitch()).not.toBeChecked();
  expect(screen.getByText(/^Couldn’t change the lock/)).toBeOnTheScreen();
});

test('locks when the user leaves the app during the prompt that turns the lock off', async () => {
  await launchAndUnlockApp();
  await pressControl('Settings');
  device.biometrics.result.set('failure');
  device.biometrics.onPrompt = () => device.appStatus.set('background');
  await pressControl('Biometric lock', 'switch');

  await setAppStatus('active');

  expect(queryLockScreen()).toBeVisible();
});

describe('with no biometrics enrolled', () => {
  beforeEach(async () => {
    device.biometrics.result.set('notEnrolled');
    await launchConnectedApp();
    await pressControl('Settings');
  });

  test('the switch is disabled with an explanation', () => {
    expect(getLockSwitch()).toBeDisabled();
    expect(screen.getByText(/^To use the lock, set up face or fingerprint/)).toBeOnTheScreen();
  });

  test('the switch is enabled after an enrollment in the system’s settings', async () => {
    device.biometrics.result.set('success');

    await suspendAndResumeApp();

    expect(getLockSwitch()).toBeEnabled();
  });
});
