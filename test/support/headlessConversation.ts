import { requestConversation } from '../../src/store/conversation/conversationThunks';
import { clearRequests } from './environment';
import { getNotification, launchConnectedApp, store } from './headlessApp';

export function startConversationRequest(thread) {
  return store.dispatch(requestConversation(getNotification(thread)));
}

/** Launches the app and fetches a conversation. Only that fetch's requests stay recorded. */
export async function loadConversation(thread) {
  await launchConnectedApp();
  clearRequests();
  const { conversation } = await startConversationRequest(thread);
  return conversation;
}
