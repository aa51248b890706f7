import type { Locator, Page } from 'playwright-core';

/** Clicks a development control, which a phone-sized window hides. */
export async function clickControl(page: Page, label: string): Promise<void> {
  await page.locator('#controls').getByText(label, { exact: true }).dispatchEvent('click');
}

/** Covered screens stay in the page, so the last match is the visible one. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.locator('#root').getByRole('button', { name, exact: true }).last();
}

export async function answerVerificationPage(
  page: Page,
  decision: 'Authorize' | 'Cancel',
): Promise<void> {
  const [verificationPage] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(page, 'Copy & open verification page').click(),
  ]);
  await verificationPage.getByRole('button', { name: decision }).click();
  await verificationPage.getByText('return to Trilane').waitFor();
  await verificationPage.close();
}

/** Runs the device flow from Welcome, and resolves when the Inbox is shown. */
export async function connectAccount(page: Page): Promise<void> {
  await getButton(page, 'Connect account').click();
  await answerVerificationPage(page, 'Authorize');
  await page.getByRole('tab', { name: /^Humans/ }).waitFor();
}

/** Drags the row that contains `title` horizontally with the mouse. */
export async function swipeRow(page: Page, title: string, distance: number): Promise<void> {
  const box = await page.getByText(title).first().boundingBox();
  if (!box) {
    throw new Error(`No visible row contains title="${title}".`);
  }
  const startX = box.x + (distance < 0 ? box.width - 20 : 20);
  await page.mouse.move(startX, box.y + 10);
  await page.mouse.down();
  await page.mouse.move(startX + distance, box.y + 12, { steps: 12 });
  await page.mouse.up();
}

export async function longPressRow(page: Page, text: string | RegExp): Promise<void> {
  await page.getByTestId('inbox-list').getByText(text).first().click({ delay: 900 });
}

export async function selectFilter(page: Page, filterName: string): Promise<void> {
  await getButton(page, /^Filter: /).click();
  await page.getByRole('radio', { name: filterName }).click();
}

export async function selectLane(page: Page, laneName: string): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${laneName}`) }).click();
}

/** Settings is the one screen that always says when a sync has completed. */
export async function waitForFirstSync(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await page.getByText(/synced just now/).waitFor();
  await getButton(page, 'Back').click();
}

/** Clicks the top of the backdrop, because the sheet covers its center. */
export async function closeSheet(page: Page): Promise<void> {
  await getButton(page, 'Close').click({ position: { x: 10, y: 10 } });
}

export async function scrollTimeline(page: Page, distance: number): Promise<void> {
  await page.getByTestId('timeline-list').hover();
  await page.mouse.wheel(0, distance);
}
