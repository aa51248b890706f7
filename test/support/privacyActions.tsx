import { fireEvent, screen } from '@testing-library/react-native';
import { clock, device, github } from './environment';
import { storeLockedAccount } from './lockState';
import { launch, perform, press, pullToRefresh } from './renderedApp';

export function queryInbox() {
  return screen.queryByRole('heading', { name: 'Inbox' });
}

export function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Trilane is locked' });
}

export function queryWelcome() {
  return screen.queryByRole('heading', { name: 'Trilane' });
}

/** Launches with the lock on and passes the first prompt, which `promptCount` then excludes. */
export async function launchAndUnlock(lockTimeoutSec = 0) {
  await storeLockedAccount(lockTimeoutSec);
  await launch();
  device.biometrics.promptCount = 0;
}

export function setAppStatus(appStatus) {
  return perform(() => device.appStatus.set(appStatus));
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

export async function confirmDisconnect() {
  await press('Disconnect and delete data');
  await press('Delete everything');
}

export async function disconnectInSettings() {
  await press('Settings');
  await confirmDisconnect();
}

export function expireSession() {
  github.authorization.revokeAllTokens();
  return pullToRefresh();
}

export function getTokenInput() {
  return screen.getByLabelText('Personal access token (classic)');
}

export async function submitToken(text) {
  await perform(() => fireEvent.changeText(getTokenInput(), text));
  await press('Connect');
}

export async function connectWithToken(token = github.authorization.issuePersonalToken()) {
  await press('Use a personal access token');
  await submitToken(token);
  return token;
}
