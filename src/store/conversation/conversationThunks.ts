import { i18n } from '../../i18n';
import { CanceledError } from '../../services/cancellation';
import {
  readConversation,
  writeConversation,
} from '../../services/database/conversationRepository';
import { fetchConversation } from '../../services/github/conversation/fetchConversation';
import { GitHubError, RateLimitError } from '../../services/github/GitHubError';
import { getFailureSyncState } from '../../sync/getFailureSyncState';
import { saveSyncState } from '../../sync/saveSyncState';
import { getRateLimitDelayMs } from '../../sync/syncTiming';
import type { Conversation, ConversationFailure } from '../../types/conversation';
import type { ListedThread } from '../../types/thread';
import { showToast } from '../toast/toastThunks';
import type { AppThunk } from '../types';

type ConversationResult =
  | { conversation: Conversation; failure: null }
  | { conversation: null; failure: ConversationFailure };

/** An unreadable cache counts as empty, because the next fetch replaces it. */
export function readCachedConversation(threadId: string): AppThunk<Promise<Conversation | null>> {
  return (_dispatch, _getState, { services }) =>
    readConversation(services.database, threadId).catch(() => null);
}

export function cacheConversation(threadId: string, conversation: Conversation): AppThunk {
  return async (dispatch, _getState, { session }) => {
    if (session) {
      await writeConversation(session.context.database, threadId, conversation).catch(() =>
        dispatch(showToast('error', i18n.t('conversation:cacheFailed'))),
      );
    }
  };
}

/** Shares the rate-limit pause of sync: it sends nothing during one, and can start one. */
export function requestConversation(thread: ListedThread): AppThunk<Promise<ConversationResult>> {
  return async (_dispatch, getState, { session }) => {
    if (!session) {
      return { conversation: null, failure: 'unauthorized' };
    }
    const { context } = session;
    const { clock, github, listener } = context;
    if (getRateLimitDelayMs(getState().sync, clock.getTime()) > 0) {
      return { conversation: null, failure: 'rateLimited' };
    }
    try {
      const content = await fetchConversation(github, thread);
      return { conversation: { ...content, fetchedAt: clock.getTime() }, failure: null };
    } catch (error) {
      if (error instanceof RateLimitError) {
        await saveSyncState(context, getFailureSyncState(error, clock.getTime())).catch(
          listener.onStorageFailed,
        );
      }
      const scopes = getState().session.account?.scopes ?? [];
      return { conversation: null, failure: getFailure(error, scopes) };
    }
  };
}

function getFailure(error: unknown, scopes: string[]): ConversationFailure {
  if (!(error instanceof GitHubError)) {
    return error instanceof CanceledError ? 'unauthorized' : 'rejected';
  }
  // GitHub responds with 404, not 403, when a token without `repo` requests a private repository.
  return error.failure === 'notFound' && !scopes.includes('repo') ? 'missingScope' : error.failure;
}
