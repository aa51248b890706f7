import type { Page } from 'playwright-core';
import { DEFAULT_ACTOR_LISTS } from '../../../src/triage/actors/defaultActorLists';
import { connectAccount, getButton } from '../../browser/previewActions';
import type { Scenario } from '../ScreenshotSession';

async function openSettings(page: Page): Promise<void> {
  await connectAccount(page);
  await page.getByText('Retry card payments').waitFor();
  await getButton(page, 'Settings').click();
}

async function addLogins(page: Page, text: string): Promise<void> {
  await page.getByLabel('GitHub logins').fill(text);
  await getButton(page, 'Add').click();
}

export const captureSettings: Scenario = async ({ page, captureState }) => {
  await openSettings(page);
  await captureState('settings');

  await getButton(page, /^Sync while open/).click();
  await captureState('settings-sync-interval');
  await page.getByRole('radio', { name: '15 min' }).click();

  await getButton(page, /^Appearance/).click();
  await captureState('settings-appearance');
  await page.getByRole('radio', { name: 'System' }).click();

  await getButton(page, 'About Trilane').hover();
  await page.mouse.wheel(0, 1000);
  await captureState('settings-scrolled');

  await getButton(page, 'About Trilane').click();
  await captureState('settings-about');

  await getButton(page, 'Open-source licenses').click();
  await captureState('settings-licenses');

  await getButton(page, /^@gorhom/).click();
  await captureState('settings-license-text');
};

export const captureAgentList: Scenario = async ({ page, captureState }) => {
  await openSettings(page);
  await getButton(page, /^AI agents/).click();
  await captureState('settings-agents');

  await addLogins(page, '@Acme-Coder[bot], acme/api');
  await captureState('settings-agents-invalid');

  await getButton(page, 'Back').click();
  await captureState('settings-agents-discard');
  await getButton(page, 'Keep editing').click();

  await addLogins(page, '@Acme-Coder[bot], acmeplatformengineeringmigrationagent01[bot]');
  await captureState('settings-agents-added');
};

export const captureBotList: Scenario = async ({ page, captureState }) => {
  await openSettings(page);
  await getButton(page, /^Extra bots/).click();
  await captureState('settings-bots');

  for (const login of DEFAULT_ACTOR_LISTS.bot) {
    await getButton(page, `Remove ${login}`).click();
  }
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await captureState('settings-bots-empty');

  await getButton(page, 'Restore defaults').click();
  await captureState('settings-bots-restore');
};
