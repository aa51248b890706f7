import { screen } from '@testing-library/react-native';
import { clock, device } from './environment';
import { storeLockedAccount } from './storeLockedAccount';
import { launch, perform, press, setAppStatus } from './renderedApp';

export function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Trilane is locked' });
}

/** Launches with the lock on and passes the first prompt, which `promptCount` then excludes. */
export async function launchAndUnlock(lockTimeoutSec = 0) {
  await storeLockedAccount(lockTimeoutSec);
  await launch();
  device.biometrics.promptCount = 0;
}

export async function backgroundAndReturn(durationMs = 0) {
  await setAppStatus('background');
  await perform(() => clock.advance(durationMs));
  await setAppStatus('active');
}

export function lockAndFailPrompt() {
  device.biometrics.result.set('failure');
  return backgroundAndReturn();
}

export function retryAndPassPrompt() {
  device.biometrics.result.set('success');
  return press('Retry');
}
