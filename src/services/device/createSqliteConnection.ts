import { IOS_LIBRARY_PATH, open, type DB } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import type { SqlConnection } from '../../types/services/database';

/** Opens the file on first use, so that a failure rejects a query and does not crash the launch. */
export function createSqliteConnection(): SqlConnection {
  let connection: DB | undefined;
  return {
    async execute(sql, parameters) {
      connection ??= openFile();
      const { rows } = await connection.execute(sql, parameters);
      return rows;
    },
    async deleteFile() {
      const closingConnection = connection ?? openFile();
      connection = undefined;
      closingConnection.delete();
    },
  };
}

function openFile(): DB {
  return open({
    name: 'trilane.sqlite',
    // AppDelegate excludes this directory from backups. op-sqlite rejects an undefined `location`.
    ...(Platform.OS === 'ios' && { location: `${IOS_LIBRARY_PATH}/Database` }),
  });
}
