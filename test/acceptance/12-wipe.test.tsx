import { device, github } from '../support/environment';
import { disconnectInSettings, queryWelcome } from '../support/renderedAccount';
import { launchConnectedApp } from '../support/renderedApp';
import { getTableNames } from '../support/storedData';

test('a disconnect shows Welcome, and leaves no token and an empty database', async () => {
  github.addThread();
  await launchConnectedApp();

  await disconnectInSettings();

  expect(queryWelcome()).toBeVisible();
  expect(await device.keychain.listItems()).toEqual([]);
  expect(getTableNames()).toEqual([]);
});
