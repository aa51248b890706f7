import { screen } from '@testing-library/react-native';
import { clock, device } from './environment';
import { storeLockedAccount } from './storeLockedAccount';
import { launchApp, pressControl, runAction, setAppStatus } from './renderedApp';

export function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Trilane is locked' });
}

/** Launches with the lock on and passes the first prompt, which `promptCount` then excludes. */
export async function launchAndUnlockApp(lockTimeoutSec = 0) {
  await storeLockedAccount(lockTimeoutSec);
  await launchApp();
  device.biometrics.promptCount = 0;
}

export async function suspendAndResumeApp(durationMs = 0) {
  await setAppStatus('background');
  await runAction(() => clock.advance(durationMs));
  await setAppStatus('active');
}

export function lockAndFailPrompt() {
  device.biometrics.result.set('failure');
  return suspendAndResumeApp();
}

export function retryAndPassPrompt() {
  device.biometrics.result.set('success');
  return pressControl('Retry');
}
