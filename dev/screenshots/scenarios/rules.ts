import type { Page } from 'playwright-core';
import { connectAccount, getButton } from '../../browser/previewActions';
import type { Scenario } from '../ScreenshotSession';

async function openRules(page: Page): Promise<void> {
  await connectAccount(page);
  await page.getByText('Retry card payments').waitFor();
  await getButton(page, 'Rules').click();
}

export const captureRuleList: Scenario = async ({ page, captureState }) => {
  await openRules(page);
  await page.getByTestId('drag-handle').last().click();
  await captureState('rules');

  await page.getByTestId('drag-handle').first().hover();
  await page.mouse.down();
  await page.waitForTimeout(200);
  await page.mouse.move(38, 400, { steps: 20 });
  await page.mouse.up();
  const firstSwitch = page.locator('#root').getByRole('switch').first();
  await firstSwitch.and(page.getByLabel('Trivial review suggestions')).click();
  await captureState('rules-reordered');

  for (const name of [
    'Minor dependency updates',
    'Trivial review suggestions',
    'High-risk findings',
  ]) {
    await getButton(page, `Delete ${name}`).click();
  }
  await captureState('rules-empty');
};

export const captureRuleEditor: Scenario = async ({ page, captureState }) => {
  await openRules(page);
  await getButton(page, 'New rule').click();
  await captureState('rule-editor-new');

  await getButton(page, 'Insert actor').click();
  await getButton(page, 'Insert ==').click();
  await getButton(page, 'Save').click();
  await captureState('rule-editor-error');

  await getButton(page, 'Insert ""').click();
  await page.keyboard.type('depe');
  await getButton(page, 'Insert "dependabot[bot]"').click();
  await getButton(page, 'Test').click();
  await captureState('rule-editor-test');
  await getButton(page, 'Done').click();

  await page
    .getByLabel('Condition')
    .fill('repo == "acme/customer-facing-billing-reconciliation-service"');
  await page.keyboard.press('End');
  await getButton(page, 'Test').click();
  await captureState('rule-editor-test-empty');
  await getButton(page, 'Done').click();

  await getButton(page, 'Start from a template').click();
  await captureState('rule-editor-templates');

  await getButton(page, /^Merged and closed/).click();
  await captureState('rule-editor-discard');
  await getButton(page, 'Keep editing').click();

  await getButton(page, 'Fields and operators').click();
  await page.mouse.wheel(0, 380);
  await captureState('rule-editor-help');
  await getButton(page, 'Fields and operators').click();

  await page
    .getByLabel('Name', { exact: true })
    .fill('Everything from the customer-facing billing reconciliation service');
  await page.getByRole('radio', { name: 'Move to lane' }).click();
  await page.getByText('Shows matches in this lane').scrollIntoViewIfNeeded();
  await captureState('rule-editor-lane');

  await getButton(page, 'Save').click();
  await getButton(page, 'Delete Minor dependency updates').click();
  await getButton(page, 'Delete Trivial review suggestions').click();
  await captureState('rules-long-name');
};
