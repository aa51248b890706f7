import type { Conversation } from '../../types/conversation';
import type { SqlExecutor } from '../../types/services/database';
import { selectJsonRows } from './jsonRows';

export async function readConversation(
  executor: SqlExecutor,
  threadId: string,
): Promise<Conversation | null> {
  const [conversation] = await selectJsonRows<Conversation>(
    executor,
    'SELECT json FROM pr_cache WHERE notification_id = ?',
    [threadId],
  );
  return conversation ?? null;
}

export async function writeConversation(
  executor: SqlExecutor,
  threadId: string,
  conversation: Conversation,
): Promise<void> {
  await executor.execute(
    'INSERT OR REPLACE INTO pr_cache (notification_id, json, fetched_at) VALUES (?, ?, ?)',
    [threadId, JSON.stringify(conversation), conversation.fetchedAt],
  );
}

export async function deleteConversations(
  executor: SqlExecutor,
  threadIds: string[],
): Promise<void> {
  await executor.execute(
    'DELETE FROM pr_cache WHERE notification_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(threadIds)],
  );
}
