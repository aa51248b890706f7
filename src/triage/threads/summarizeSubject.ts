import { uniqBy } from 'es-toolkit';
import type { SubjectSnapshot } from '../../types/subject';
import type { SubjectDetails, Thread } from '../../types/thread';
import { hasLogin } from '../actors/classifyActor';
import { findPendingRequests, type ViewerParticipation } from '../actors/findPendingRequests';
import { isClosedOrMerged } from '../subjectPredicates';
import { summarizePost } from './summarizePost';

/** Reduces a fetched subject to the facts that are stored. `thread.details` is the previous result. */
export function summarizeSubject(
  thread: Thread,
  snapshot: SubjectSnapshot,
  viewerLogin: string,
): SubjectDetails {
  const viewer = getViewerParticipation(thread, snapshot, viewerLogin);
  const otherPosts = snapshot.posts.filter(post => !hasLogin(post.author, viewerLogin)).reverse();
  return {
    url: snapshot.url,
    state: snapshot.state,
    checks: snapshot.checks,
    reviewRequest: getReviewRequest(snapshot),
    creation: summarizePost(snapshot.description),
    latestPosts: uniqBy(otherPosts, post => post.author.login).map(summarizePost),
    pendingRequests: findPendingRequests(thread, snapshot, viewer),
    hasViewerParticipated: viewer.hasParticipated,
    viewerLastPostAt: viewer.lastPostAt,
    completeUntil: isMissingNewPosts(thread, snapshot) ? null : thread.updatedAt,
  };
}

/** True when `snapshot` omits posts that can hold a request and that no earlier enrichment covered. */
export function isMissingNewPosts(thread: Thread, snapshot: SubjectSnapshot): boolean {
  // `lastReadAt` counts only when an earlier enrichment was incomplete. Otherwise a read on GitHub
  // would skip the extended query, and a request in the omitted posts would be lost.
  const hasEarlierGap = thread.details?.completeUntil === null;
  const coveredUntil = hasEarlierGap ? thread.lastReadAt : thread.details?.completeUntil;
  const knownUntil = Math.max(thread.initiallyReadUntil, coveredUntil ?? 0);
  return snapshot.incompleteUntil !== null && snapshot.incompleteUntil > knownUntil;
}

function getViewerParticipation(
  thread: Thread,
  snapshot: SubjectSnapshot,
  login: string,
): ViewerParticipation {
  const postTimes = snapshot.posts
    .filter(post => hasLogin(post.author, login))
    .map(post => post.createdAt);
  const lastPostAt = Math.max(
    thread.details?.viewerLastPostAt ?? 0,
    snapshot.viewerReviewedAt ?? 0,
    ...postTimes,
  );
  const hasParticipated =
    lastPostAt > 0 ||
    hasLogin(snapshot.description.author, login) ||
    thread.reason === 'comment' ||
    thread.details?.hasViewerParticipated === true;
  return { login, hasParticipated, lastPostAt };
}

function getReviewRequest(snapshot: SubjectSnapshot): SubjectDetails['reviewRequest'] {
  if (isClosedOrMerged(snapshot.state)) {
    return null;
  }
  if (snapshot.hasDirectReviewRequest) {
    return 'direct';
  }
  return snapshot.hasTeamReviewRequest ? 'team' : null;
}
