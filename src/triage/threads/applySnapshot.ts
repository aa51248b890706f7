import type { SubjectSnapshot } from '../../types/subject';
import type { Thread } from '../../types/thread';
import { attributeSnykActivity } from '../actors/attributeSnykActivity';
import { deriveSignals } from '../signals/deriveSignals';
import { summarizeSubject } from './summarizeSubject';

/** Updates the facts of `thread`. Without a snapshot, those of the previous enrichment remain. */
export function applySnapshot(
  thread: Thread,
  fetchedSnapshot: SubjectSnapshot | null,
  viewerLogin: string,
): Thread {
  const snapshot = fetchedSnapshot && attributeSnykActivity(thread.title, fetchedSnapshot);
  return {
    ...thread,
    details: snapshot ? summarizeSubject(thread, snapshot, viewerLogin) : thread.details,
    signals: deriveSignals(thread, snapshot),
  };
}
