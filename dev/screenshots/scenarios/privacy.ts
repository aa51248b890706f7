import type { Page } from 'playwright-core';
import { clickControl, closeSheet, connectAccount, getButton } from '../../browser/previewActions';
import type { BiometricResult } from '../../services/FakeBiometrics';
import type { Scenario } from '../ScreenshotSession';

async function selectBiometricResult(page: Page, result: BiometricResult): Promise<void> {
  await page.getByLabel('Biometric result').selectOption(result, { force: true });
}

export const captureLock: Scenario = async ({ page, captureState }) => {
  await connectAccount(page);
  await selectBiometricResult(page, 'notEnrolled');
  await getButton(page, 'Settings').click();
  await captureState('lock-settings-not-enrolled');

  await selectBiometricResult(page, 'success');
  await page.reload();
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Biometric lock' }).click();
  await captureState('lock-settings');

  await getButton(page, /^Lock after/).click();
  await captureState('lock-timeout');

  await clickControl(page, 'Background');
  await captureState('lock-background');

  await selectBiometricResult(page, 'failure');
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureState('lock-failed');

  await selectBiometricResult(page, 'notEnrolled');
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureState('lock-not-enrolled');

  await getButton(page, 'Disconnect and delete data').click();
  await captureState('lock-disconnect');

  await getButton(page, 'Delete everything').click();
  await getButton(page, /^Couldn’t revoke/).waitFor();
  await captureState('disconnect-not-revoked');
};

export const captureDisconnect: Scenario = async ({ page, captureState }) => {
  await connectAccount(page);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Missing notifications/).click();
  await captureState('missing-notifications');

  await closeSheet(page);
  await getButton(page, 'Disconnect and delete data').click();
  await captureState('disconnect-confirmation');

  await getButton(page, 'Delete everything').click();
  await getButton(page, /^Disconnected/).waitFor();
  await captureState('disconnect-revoked');
};

export const capturePersonalToken: Scenario = async ({ page, github, captureState }) => {
  const input = page.getByLabel('Personal access token (classic)');
  await getButton(page, 'Use a personal access token').click();
  await captureState('token-empty');

  await input.fill('github_pat_11AAAAAAA0123456789');
  await getButton(page, 'Connect').click();
  await captureState('token-fine-grained');

  github.hasPartialSsoResults = true;
  await input.fill(github.authorization.issuePersonalToken());
  await getButton(page, 'Connect').click();
  await page.getByText('Some organizations need single sign-on').waitFor();
  await captureState('sso-banner');
};

export const captureRecovery: Scenario = async ({ page, captureState }) => {
  await getButton(page, 'Connect account').waitFor();
  await page.evaluate(() => localStorage.setItem('settings:settings', 'corrupt'));
  await page.reload();
  await getButton(page, 'Delete data and start over').waitFor();
  await captureState('recovery');
};
