import { screen } from '@testing-library/react-native';
import { FAKE_CLIENT_ID } from '../../dev/github/clientId';
import { device, github } from '../support/environment';
import { launchConnectedApp, pressControl } from '../support/renderedApp';
import { pullToRefresh } from '../support/renderedInbox';

const BANNER_TEXT = 'Some organizations need single sign-on';

beforeEach(async () => {
  github.hasPartialSsoResults = true;
  await launchConnectedApp();
});

test('removes the banner once the results are complete', async () => {
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  github.hasPartialSsoResults = false;

  await pullToRefresh();

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test.each([
  [/^Authorize single sign-on/, '/settings/tokens'],
  [/^Ask for organization approval/, `/settings/connections/applications/${FAKE_CLIENT_ID}`],
  [/^Turn on web notifications/, '/settings/notifications'],
])('the help row %s opens %s', async (rowName, expectedPath) => {
  await pressControl(BANNER_TEXT);

  await pressControl(rowName, 'link');

  expect(device.openedUrls).toEqual([github.webUrl + expectedPath]);
});
