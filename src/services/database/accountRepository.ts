import type { Account } from '../../types/account';
import type { SqlExecutor } from '../../types/services/database';
import { readSingleRow, writeSingleRow } from './jsonRows';
import { listTables } from './listTables';

/** The user's own configuration. The rows of every other table belong to the connected account. */
const CONFIGURATION_TABLES = ['actor_lists', 'rules'];

export function readAccount(executor: SqlExecutor): Promise<Account | null> {
  return readSingleRow(executor, 'account');
}

/** Stores `account`. Resolves with true when it deleted the data of a different previous account. */
export async function replaceAccount(transaction: SqlExecutor, account: Account): Promise<boolean> {
  const previousAccount = await readAccount(transaction);
  const isDifferentAccount = previousAccount !== null && previousAccount.id !== account.id;
  if (isDifferentAccount) {
    for (const table of await listTables(transaction, CONFIGURATION_TABLES)) {
      await transaction.execute(`DELETE FROM ${table}`);
    }
  }
  await writeSingleRow(transaction, 'account', account);
  return isDifferentAccount;
}
