import type { Rule } from '../../types/rule';
import type { SqlExecutor } from '../../types/services/database';
import { readSingleRow, writeSingleRow } from './jsonRows';

/** Null until the presets are created. After the user deletes every rule, the list is empty. */
export function readRules(executor: SqlExecutor): Promise<Rule[] | null> {
  return readSingleRow<Rule[]>(executor, 'rules');
}

export function writeRules(executor: SqlExecutor, rules: Rule[]): Promise<void> {
  return writeSingleRow(executor, 'rules', rules);
}
