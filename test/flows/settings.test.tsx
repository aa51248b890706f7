import { screen } from '@testing-library/react-native';
import { LIST_REQUEST } from '../../dev/github/requestMatchers';
import { version } from '../../package.json';
import { darkPalette, lightPalette } from '../../src/theme';
import { clearRequests, findRequests, github, HOUR, MINUTE, SECOND } from '../support/environment';
import {
  advanceClock,
  launchApp,
  launchConnectedApp,
  pressControl,
  services,
} from '../support/renderedApp';

async function openSettings() {
  await launchConnectedApp();
  await pressControl('Settings');
}

function getSettingRow(title) {
  return screen.getByRole('button', { name: new RegExp(`^${title}`) });
}

async function chooseSetting(title, choice) {
  await pressControl(new RegExp(`^${title}`));
  await pressControl(new RegExp(`^${choice}`), 'radio');
}

describe('the account card', () => {
  test('shows the login and the time of the last sync', async () => {
    await openSettings();

    await advanceClock(2 * MINUTE);

    expect(screen.getByText('sam-dev')).toBeOnTheScreen();
    expect(screen.getByText('github.com · synced 2 minutes ago')).toBeOnTheScreen();
  });

  test.each([
    ['not synced yet', 500],
    ['session expired', 401],
  ])('shows "%s" when the first sync fails with status %i', async (expectedText, status) => {
    github.traffic.addFault(LIST_REQUEST, status, Infinity);

    await openSettings();

    expect(screen.getByText(`github.com · ${expectedText}`)).toBeOnTheScreen();
  });
});

describe('general settings', () => {
  beforeEach(openSettings);

  test.each([2, 15])('does not sync before an interval of %i min has elapsed', async minutes => {
    await chooseSetting('Sync while open', `${minutes} min`);
    clearRequests();

    await advanceClock(minutes * MINUTE - SECOND);

    expect(findRequests(LIST_REQUEST)).toEqual([]);
  });

  test.each([2, 15])('syncs when an interval of %i min has elapsed', async minutes => {
    await chooseSetting('Sync while open', `${minutes} min`);
    clearRequests();

    await advanceClock(minutes * MINUTE);

    expect(findRequests(LIST_REQUEST)).not.toEqual([]);
  });

  test('does not sync while the interval is off', async () => {
    await chooseSetting('Sync while open', 'Off');
    clearRequests();

    await advanceClock(HOUR);

    expect(findRequests(LIST_REQUEST)).toEqual([]);
  });

  test.each([
    ['Dark', darkPalette],
    ['Light', lightPalette],
  ])('applies the %s appearance at once', async (choice, expectedPalette) => {
    await chooseSetting('Appearance', choice);

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: expectedPalette.labelPrimary,
    });
  });

  test.each([
    ['Sync while open', '15 min'],
    ['Appearance', 'Dark'],
  ])('keeps "%s" after a relaunch', async (title, choice) => {
    await chooseSetting(title, choice);

    await launchApp();

    await pressControl('Settings');
    expect(getSettingRow(title)).toHaveTextContent(`${title}${choice}`);
  });

  test('reports a failed save and keeps the previous choice', async () => {
    services.settingsStore.writeSettings = () => Promise.reject(new Error('The disk is full.'));

    await chooseSetting('Appearance', 'Dark');

    expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen();
    expect(getSettingRow('Appearance')).toHaveTextContent(/System$/);
  });
});

describe('About', () => {
  beforeEach(async () => {
    await openSettings();
    await pressControl('About Trilane');
  });

  test('shows the version of package.json', () => {
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  test("shows a package's copyright notice and license terms", async () => {
    await pressControl('Open-source licenses');

    await pressControl(/^@gorhom\/portal/);

    expect(screen.getByText(/^Copyright .* Gorhom/)).toBeOnTheScreen();
    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
