import type { ListedThread, Thread } from '../../types/thread';

export function isRead(thread: Thread): boolean {
  return thread.manualRead ?? !thread.unreadRemote;
}

/** True when the user archived the thread in the app or marked it done on GitHub. */
export function isArchivedByUser(thread: Thread): boolean {
  return thread.manualArchived === true || (thread.doneRemotely && !thread.ignoresRemoteDone);
}

/** `updatedAt` alone also advances on a muted thread and after the viewer's own comment. */
export function hasNewActivity(
  previous: Pick<ListedThread, 'updatedAt'>,
  current: ListedThread,
): boolean {
  return current.updatedAt > previous.updatedAt && current.unreadRemote;
}

/** Time of the newest pending request; 0 when there is none. */
export function getLastRequestTime(thread: Thread): number {
  return thread.details?.pendingRequests[0]?.createdAt ?? 0;
}
