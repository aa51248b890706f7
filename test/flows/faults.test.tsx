import { screen } from '@testing-library/react-native';
import { API_REQUEST } from '../../dev/github/requestMatchers';
import { MIGRATIONS } from '../../src/services/database/migrations';
import {
  device,
  environment,
  getAcceptedMutations,
  github,
  MINUTE,
  rejectSqlStatements,
} from '../support/environment';
import {
  advanceClock,
  launchApp,
  launchConnectedApp,
  pressControl,
  services,
} from '../support/renderedApp';
import { getRow, pressSwipeAction, pullToRefresh } from '../support/renderedInbox';

const TITLE = 'Retry payments';

let thread;

beforeEach(async () => {
  thread = github.addThread({ title: TITLE });
  await launchConnectedApp();
});

test.each(['captivePortal', 'truncatedJson', 'timeout'])(
  'keeps the cache and reports the connection after %s',
  async fault => {
    github.traffic.addFault(API_REQUEST, fault);
    services.httpClient.defaults.timeout = fault === 'timeout' ? 20 : 0;

    await pullToRefresh();

    expect(screen.getByText('Can’t reach GitHub')).toBeOnTheScreen();
    expect(getRow(TITLE)).toBeOnTheScreen();
  },
);

test('reverts a toggle with a message when the disk is full', async () => {
  device.isDiskFull = true;

  await pressSwipeAction(thread, 'Archive');

  expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
  expect(getRow(TITLE)).toBeOnTheScreen();
});

test('sends no mutation for a toggle that could not be stored', async () => {
  device.isDiskFull = true;

  await pressSwipeAction(thread, 'Archive');
  await advanceClock(MINUTE);

  expect(getAcceptedMutations()).toEqual([]);
});

test('reports a full disk during a sync', async () => {
  device.isDiskFull = true;

  await pullToRefresh();

  expect(screen.getByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
});

test('recovers the cache after the database could not be opened', async () => {
  rejectSqlStatements('SQLITE_CANTOPEN');
  await launchApp();
  expect(screen.getByText('Can’t open your inbox')).toBeOnTheScreen();
  environment.onStatement = null;

  await pressControl('Try again');

  expect(getRow(TITLE)).toBeOnTheScreen();
});

test('asks for an update and keeps the data of a newer schema', async () => {
  await environment.connection.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await launchApp();

  expect(screen.getByText('Update Trilane')).toBeOnTheScreen();
  expect(await environment.connection.execute('SELECT id FROM notifications')).toEqual([
    { id: thread.id },
  ]);
});
