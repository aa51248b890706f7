import { screen } from '@testing-library/react-native';
import { FAKE_CLIENT_ID } from '../../dev/github/clientId';
import { device, environment, findRequests, github } from '../support/environment';
import { connectWithToken, disconnectInSettings, queryWelcome } from '../support/renderedAccount';
import {
  answerDeviceCode,
  launchApp,
  launchConnectedApp,
  pressControl,
  setOnline,
} from '../support/renderedApp';
import { getRow, queryInbox, swipeRowRight } from '../support/renderedInbox';
import { exportDatabaseBytes, getTableNames } from '../support/storedData';

const TITLE = 'Retry payments';

let thread;

beforeEach(async () => {
  thread = github.addThread({ title: TITLE });
  await launchConnectedApp();
});

test('deletes nothing when the confirmation is canceled', async () => {
  await pressControl('Settings');
  await pressControl('Disconnect and delete data');

  await pressControl('Cancel');

  expect(await device.keychain.listItems()).toEqual(['standard']);
  expect(getTableNames()).toContain('notifications');
});

test('warns about changes that have not reached GitHub', async () => {
  await setOnline(false);
  await swipeRowRight(thread);
  await pressControl('Settings');

  await pressControl('Disconnect and delete data');

  expect(screen.getByText(/1 change hasn’t reached GitHub yet/)).toBeOnTheScreen();
});

test('links to GitHub’s settings after a disconnect without a network', async () => {
  await setOnline(false);
  await disconnectInSettings();

  await pressControl(/^Couldn’t revoke/);

  expect(device.openedUrls).toEqual([
    `${github.webUrl}/settings/connections/applications/${FAKE_CLIENT_ID}`,
  ]);
});

test('connects again without a restart', async () => {
  await disconnectInSettings();
  await pressControl('Connect account');

  await answerDeviceCode('approved');

  expect(getRow(TITLE)).toBeOnTheScreen();
});

test('never revokes a pasted token', async () => {
  await disconnectInSettings();
  const token = await connectWithToken();

  await disconnectInSettings();

  expect(findRequests(request => request.body?.credentials?.includes(token))).toEqual([]);
  expect(screen.getByText(/^Your token still works on GitHub/)).toBeOnTheScreen();
});

describe('after an incomplete wipe', () => {
  beforeEach(async () => {
    device.keychain.isAvailable = false;
    await disconnectInSettings();
    device.keychain.isAvailable = true;
  });

  test('Retry completes it', async () => {
    await pressControl(/^Some data couldn’t be deleted/);

    expect(await device.keychain.listItems()).toEqual([]);
    expect(screen.queryByText(/couldn’t/i)).toBeNull();
  });

  test('a relaunch keeps an account that was connected in the meantime', async () => {
    await connectWithToken();

    await launchApp();

    expect(queryInbox()).toBeOnTheScreen();
  });
});

describe.each([
  { title: 'Update Trilane', sql: 'PRAGMA user_version = 99' },
  {
    title: 'Can’t open your inbox',
    sql: `PRAGMA writable_schema = ON; UPDATE sqlite_master SET sql = 'corrupt' WHERE name = 'account';
      PRAGMA writable_schema = RESET`,
  },
])('on the recovery screen “$title”', ({ title, sql }) => {
  beforeEach(async () => {
    environment.sqliteDatabase.exec(sql);
    await launchApp();
  });

  test('nothing is deleted without a confirmation', async () => {
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(await device.keychain.listItems()).toEqual(['standard']);
  });

  test('a confirmed deletion returns to Welcome', async () => {
    await pressControl('Delete data and start over');

    await pressControl('Delete everything');

    expect(queryWelcome()).toBeOnTheScreen();
    expect(getTableNames()).toEqual([]);
    expect((await exportDatabaseBytes()).includes(TITLE)).toBe(false);
  });
});
