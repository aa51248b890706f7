import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { createSqliteConnection } from '../../../src/services/device/createSqliteConnection';

jest.mock('@op-engineering/op-sqlite', () => ({ IOS_LIBRARY_PATH: '/Library', open: jest.fn() }));

beforeEach(() => {
  open
    .mockReset()
    .mockImplementation(() => ({ execute: async () => ({ rows: [] }), delete: jest.fn() }));
});

test.each([
  ['ios', { name: 'trilane.sqlite', location: '/Library/Database' }],
  ['android', { name: 'trilane.sqlite' }],
])('opens the file on %s with %j', async (os, expectedOptions) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createSqliteConnection().execute('SELECT 1');

  expect(open.mock.calls).toStrictEqual([[expectedOptions]]);
});

test('opens a new file after a deletion', async () => {
  const connection = createSqliteConnection();
  await connection.execute('SELECT 1');
  await connection.deleteFile();

  await connection.execute('SELECT 1');

  expect(open.mock.results[0].value.delete).toHaveBeenCalled();
  expect(open).toHaveBeenCalledTimes(2);
});
