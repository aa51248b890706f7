import {
  clickControl,
  connectAccount,
  getButton,
  selectFilter,
  selectLane,
  swipeRow,
  waitForFirstSync,
} from '../../browser/previewActions';
import type { Scenario } from '../ScreenshotSession';

export const captureLanes: Scenario = async ({ page, github, captureState }) => {
  const releaseResponses = github.traffic.holdResponses(/\/api\/notifications/);
  await connectAccount(page);
  await captureState('inbox-loading');
  releaseResponses();

  await page.getByText('Retry card payments').waitFor();
  for (const laneName of ['Bots', 'AI', 'Humans']) {
    await selectLane(page, laneName);
    await captureState(`inbox-${laneName.toLowerCase()}`);
  }

  await page.getByText('Date picker loses focus').click();
  await captureState('inbox-summary');
};

export const captureSyncStates: Scenario = async ({ page, github, captureState }) => {
  github.threads = [];
  await connectAccount(page);
  await page.getByText('Nothing here.').waitFor();
  await clickControl(page, 'Offline');
  await captureState('inbox-empty-offline');
  await clickControl(page, 'Offline');

  await clickControl(page, 'Server error');
  await page.getByText('GitHub isn’t responding').waitFor();
  await captureState('inbox-error');

  await clickControl(page, 'Rate limit');
  await page.getByText(/Sync resumes at/).waitFor();
  await captureState('inbox-rate-limited');

  await clickControl(page, 'Expire token');
  await clickControl(page, 'Advance clock 1 hour');
  await page.getByText('Session expired – reconnect').waitFor();
  await captureState('inbox-expired');
};

export const captureToggles: Scenario = async ({ page, github, captureState }) => {
  await connectAccount(page);
  await waitForFirstSync(page);
  await swipeRow(page, 'Date picker loses focus', -200);
  await captureState('inbox-swipe');

  await getButton(page, 'Snooze').click();
  await captureState('inbox-snooze-sheet');

  await getButton(page, /^Tomorrow/).click();
  await captureState('inbox-undo');

  github.traffic.addFault(/^PUT /, 422, 1);
  await swipeRow(page, 'Paginate the invoices', -200);
  await getButton(page, 'Mute').click();
  await page.getByText(/GitHub couldn’t mute/).waitFor();
  await captureState('inbox-toggle-failed');

  await clickControl(page, 'Offline');
  await swipeRow(page, 'Retry card payments', 140);
  await getButton(page, /^Filter: /).click();
  await captureState('inbox-filter-sheet');

  await page.getByRole('radio', { name: 'Snoozed' }).click();
  await captureState('inbox-snoozed');

  await selectFilter(page, 'Muted');
  await captureState('inbox-muted-empty');
};

export const captureRenderError: Scenario = async ({ page, captureState }) => {
  await connectAccount(page);
  await waitForFirstSync(page);
  // The list needs this method to find the start of the day.
  await page.evaluate('Date.prototype.setHours = undefined');
  await selectLane(page, 'AI');
  await page.getByText('Something went wrong').waitFor();
  await captureState('render-error');
};
