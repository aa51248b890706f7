import {
  closeSheet,
  connectAccount,
  getButton,
  longPressRow,
  selectLane,
} from '../../browser/previewActions';
import type { Scenario } from '../ScreenshotSession';

export const captureSearchAndSelection: Scenario = async ({ page, captureState }) => {
  await connectAccount(page);
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('nothing like this');
  await captureState('search-empty');

  await page.getByRole('searchbox').fill('the');
  await page.getByRole('checkbox', { name: 'Unread' }).click();
  await captureState('search-results');

  await getButton(page, 'Repository').click();
  await captureState('search-repository-sheet');

  await page.getByRole('radio', { name: 'All repositories' }).click();
  await getButton(page, 'Cancel').click();
  await longPressRow(page, 'Retry card payments');
  await captureState('selection');

  await getButton(page, 'Why is this here?').click();
  await captureState('explanation-human');

  await closeSheet(page);
  await getButton(page, 'Select all').click();
  await getButton(page, 'Archive').click();
  await captureState('selection-archived');
};

export const captureRuleEffects: Scenario = async ({ page, captureState }) => {
  await connectAccount(page);
  await selectLane(page, 'AI');
  await getButton(page, /^Rules cleared/).click();
  await captureState('inbox-cleared');

  await longPressRow(page, 'Bump lodash');
  await getButton(page, 'Why is this here?').click();
  await captureState('explanation-rule');
};
