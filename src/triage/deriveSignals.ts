import type { ThreadSignals } from '../types/signals';
import type { SubjectSnapshot } from '../types/subject';
import type { ListedThread, Thread } from '../types/thread';

export function deriveListingSignals(_listed: ListedThread): ThreadSignals {
  return { bump: null };
}

export function deriveSignals(thread: Thread, _snapshot: SubjectSnapshot | null): ThreadSignals {
  return thread.signals;
}
