import { answerVerificationPage, clickControl, getButton } from '../../browser/previewActions';
import type { Scenario } from '../ScreenshotSession';

export const captureDeviceFlow: Scenario = async ({ page, captureState }) => {
  await getButton(page, 'Connect account').waitFor();
  await captureState('welcome');

  await getButton(page, 'Connect account').click();
  await page.getByText('Enter this code on GitHub').waitFor();
  await captureState('connect-code');

  await answerVerificationPage(page, 'Cancel');
  await page.getByText('Access was denied').waitFor();
  await captureState('connect-denied');

  await getButton(page, 'Try again').click();
  await page.getByText('Enter this code on GitHub').waitFor();
  await clickControl(page, 'Advance clock 1 hour');
  await page.getByText('The code expired').waitFor();
  await captureState('connect-expired');

  await clickControl(page, 'Offline');
  await getButton(page, 'Try again').click();
  await captureState('connect-offline');
};
