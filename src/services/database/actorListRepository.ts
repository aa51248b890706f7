import { DEFAULT_ACTOR_LISTS } from '../../triage/actors/defaultActorLists';
import type { ActorLists } from '../../types/actor';
import type { SqlExecutor } from '../../types/services/database';
import { readSingleRow, writeSingleRow } from './jsonRows';

export async function readActorLists(executor: SqlExecutor): Promise<ActorLists> {
  return (await readSingleRow<ActorLists>(executor, 'actor_lists')) ?? DEFAULT_ACTOR_LISTS;
}

export function writeActorLists(executor: SqlExecutor, actorLists: ActorLists): Promise<void> {
  return writeSingleRow(executor, 'actor_lists', actorLists);
}
