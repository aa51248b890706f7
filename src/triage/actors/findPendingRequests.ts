import { uniqBy } from 'es-toolkit';
import type { Post, RequestEvent, SubjectSnapshot } from '../../types/subject';
import type { PendingRequest, RequestKind, Thread } from '../../types/thread';
import { hasLogin } from './classifyActor';
import { findMentions } from './findMentions';
import { summarizePost } from '../threads/summarizePost';

export interface ViewerParticipation {
  login: string;
  /** The viewer is the subject's author, or has commented or reviewed. */
  hasParticipated: boolean;
  /** Time of the viewer's latest comment or review; 0 when there is none. */
  lastPostAt: number;
}

/**
 * Merges the requests stored on `thread` with those in `snapshot`, and drops the ones that have
 * ended. Stored requests are kept because later posts push them out of the fetched window.
 */
export function findPendingRequests(
  thread: Thread,
  snapshot: SubjectSnapshot,
  viewer: ViewerParticipation,
): PendingRequest[] {
  const postRequests = [snapshot.description, ...snapshot.posts]
    .filter(post => !post.author.isBotAccount)
    .flatMap(post => {
      const kind = getRequestKind(post, thread.reason, viewer);
      return kind ? [{ ...summarizePost(post), kind }] : [];
    });
  const eventRequests = getEffectiveEvents(snapshot)
    .filter(event => !event.actor.isBotAccount)
    .map(event => ({ ...event, snippet: null, verdict: null }));

  const pendingRequests = [
    ...postRequests,
    ...eventRequests,
    ...(thread.details?.pendingRequests ?? []),
  ]
    .filter(request => !hasLogin(request.actor, viewer.login))
    .filter(request => request.createdAt > Math.max(viewer.lastPostAt, thread.dismissedUntil))
    .filter(request => isOutstanding(request, thread, snapshot))
    .sort((first, second) => second.createdAt - first.createdAt);
  return uniqBy(pendingRequests, request => `${request.kind} ${request.actor.login}`);
}

function getRequestKind(
  post: Post,
  reason: string,
  viewer: ViewerParticipation,
): RequestKind | null {
  const mentions = [post.body, ...post.inlineBodies].flatMap(findMentions);
  if (mentions.includes(viewer.login.toLowerCase())) {
    return 'mention';
  }
  if (reason === 'team_mention' && mentions.some(name => name.includes('/'))) {
    return 'teamMention';
  }
  return viewer.hasParticipated && post.kind !== 'description' ? 'reply' : null;
}

/** A review request whose event is outside the fetched window is credited to the author. */
function getEffectiveEvents({ requestEvents, description }: SubjectSnapshot): RequestEvent[] {
  const getEvents = (kind: RequestEvent['kind']): RequestEvent[] =>
    requestEvents.filter(event => event.kind === kind);
  const getReviewEvents = (kind: RequestEvent['kind']): RequestEvent[] => {
    const events = getEvents(kind);
    return events.length > 0
      ? events
      : [{ kind, actor: description.author, createdAt: description.createdAt }];
  };
  // Team events do not identify the team, so any of them can be the viewer's.
  return [
    ...getEvents('assignment'),
    ...getReviewEvents('directReview').slice(-1),
    ...getReviewEvents('teamReview'),
  ];
}

function isOutstanding(
  request: PendingRequest,
  thread: Thread,
  snapshot: SubjectSnapshot,
): boolean {
  switch (request.kind) {
    case 'directReview':
      return snapshot.hasDirectReviewRequest;
    case 'teamReview':
      return snapshot.hasTeamReviewRequest;
    default:
      return request.createdAt > thread.initiallyReadUntil;
  }
}
