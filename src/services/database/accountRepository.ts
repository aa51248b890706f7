import type { Account } from '../../types/account';
import type { SqlExecutor } from '../../types/services/database';
import { readSingleRow, writeSingleRow } from './jsonRows';

/** Tables whose rows belong to the connected account, as opposed to the user's configuration. */
const ACCOUNT_DATA_TABLES = ['mutation_queue', 'notifications', 'pr_cache', 'sync_state'];

export function readAccount(executor: SqlExecutor): Promise<Account | null> {
  return readSingleRow(executor, 'account');
}

/** Stores `account`, and deletes the data of a different previous account. */
export async function replaceAccount(transaction: SqlExecutor, account: Account): Promise<void> {
  const previousAccount = await readAccount(transaction);
  if (previousAccount?.id !== account.id) {
    for (const table of ACCOUNT_DATA_TABLES) {
      await transaction.execute(`DELETE FROM ${table}`);
    }
  }
  await writeSingleRow(transaction, 'account', account);
}
