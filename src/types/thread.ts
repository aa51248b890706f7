import type { Actor } from './actor';
import type { ThreadSignals } from './signals';
import type { CheckState, RequestEvent, ReviewVerdict, SubjectState, SubjectType } from './subject';

/** A thread as `GET /notifications` lists it. Times are epoch milliseconds on GitHub's clock. */
export interface ListedThread {
  id: string;
  repo: string;
  subjectType: SubjectType;
  /** GitHub's own type name, which tells the subjects of type `Other` apart. */
  remoteSubjectType: string;
  /** Number of a pull request, issue or discussion. */
  subjectNumber: number | null;
  title: string;
  subjectUrl: string | null;
  latestCommentUrl: string | null;
  reason: string;
  unreadRemote: boolean;
  updatedAt: number;
  lastReadAt: number | null;
}

export interface Activity {
  actor: Actor;
  createdAt: number;
  snippet: string | null;
  verdict: ReviewVerdict | null;
}

export type RequestKind = RequestEvent['kind'] | 'mention' | 'teamMention' | 'reply';

export interface PendingRequest extends Activity {
  kind: RequestKind;
}

/**
 * Facts from enrichment. They do not depend on the actor lists or the rules, so editing either
 * reclassifies the cache without a request.
 */
export interface SubjectDetails {
  url: string;
  state: SubjectState | null;
  checks: CheckState | null;
  reviewRequest: 'direct' | 'team' | null;
  /** The subject's author and description. */
  creation: Activity;
  /** The latest post of each participant except the viewer, newest first. */
  latestPosts: Activity[];
  /** Unanswered requests from user accounts, newest first. */
  pendingRequests: PendingRequest[];
  hasViewerParticipated: boolean;
  /** Time of the viewer's latest comment or review; 0 when none was fetched. */
  viewerLastPostAt: number;
  /** The thread's `updatedAt` at enrichment; null when unread posts may be missing. */
  completeUntil: number | null;
}

/** The user's toggles. A null field has no manual value, so GitHub or the rules decide. */
export interface ManualState {
  manualRead: boolean | null;
  manualMuted: boolean | null;
  manualArchived: boolean | null;
  /** Device time. */
  snoozedUntil: number | null;
  /** Outlasts `snoozedUntil`, so that no rule hides a thread that returns from a snooze. */
  wasSnoozed: boolean;
  /** Set by an unarchive, because GitHub cannot undo "done". */
  ignoresRemoteDone: boolean;
}

/**
 * `failed` also marks a thread whose enrichment has not run yet, and every sync retries it.
 * `inaccessible` is retried only on new activity or a manual refresh.
 */
export type EnrichmentStatus = 'complete' | 'failed' | 'inaccessible';

/** A stored thread. `Notification` adds what is derived from it. */
export interface Thread extends ListedThread, ManualState {
  fetchedAt: number;
  doneRemotely: boolean;
  enrichmentStatus: EnrichmentStatus;
  details: SubjectDetails | null;
  signals: ThreadSignals;
  /** Posts up to this time had been read when the thread was first seen. */
  initiallyReadUntil: number;
  /** Requests up to this time were dismissed by an archive. */
  dismissedUntil: number;
  /** Requests up to this time raise no further local notification. */
  requestsAnnouncedUntil: number;
  isAlertRaised: boolean;
}
