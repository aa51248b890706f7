import type { SqlExecutor } from '../../types/services/database';
import type { Mutation, NewMutation } from '../../types/toggle';
import { selectJsonRows } from './jsonRows';

const SELECT_MUTATIONS = "SELECT json_set(json, '$.id', id) AS json FROM mutation_queue";

export async function readFirstMutation(executor: SqlExecutor): Promise<Mutation | undefined> {
  const [mutation] = await selectJsonRows<Mutation>(
    executor,
    `${SELECT_MUTATIONS} ORDER BY id LIMIT 1`,
  );
  return mutation;
}

export function readThreadMutations(
  executor: SqlExecutor,
  threadIds: string[],
): Promise<Mutation[]> {
  return selectJsonRows(
    executor,
    `${SELECT_MUTATIONS} WHERE json ->> 'threadId' IN (SELECT value FROM json_each(?)) ORDER BY id`,
    [JSON.stringify(threadIds)],
  );
}

export async function countMutations(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.execute('SELECT count(*) AS count FROM mutation_queue');
  return Number(row?.count);
}

export async function appendMutations(
  executor: SqlExecutor,
  mutations: NewMutation[],
): Promise<void> {
  await executor.execute(
    'INSERT INTO mutation_queue (json) SELECT value FROM json_each(?) ORDER BY key',
    [JSON.stringify(mutations)],
  );
}

/** Resolves with false when the mutation was canceled meanwhile. */
export async function markMutationAttempted(executor: SqlExecutor, id: number): Promise<boolean> {
  const rows = await executor.execute(
    "UPDATE mutation_queue SET json = json_set(json, '$.isAttempted', json('true')) WHERE id = ? RETURNING id",
    [id],
  );
  return rows.length > 0;
}

export async function deleteMutations(executor: SqlExecutor, mutations: Mutation[]): Promise<void> {
  await executor.execute(
    'DELETE FROM mutation_queue WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(mutations.map(mutation => mutation.id))],
  );
}
