import type { TFunction } from 'i18next';
import { isSecuritySubjectType } from '../../triage/subjectPredicates';
import type { AccentColor } from '../../theme';
import type { Notification } from '../../types/notification';
import type { ListedThread } from '../../types/thread';

type Translate = TFunction<'inbox'>;

/** When one person made several requests, the row names the first of these. */
const REQUEST_PRIORITY = [
  'directReview',
  'mention',
  'assignment',
  'teamReview',
  'teamMention',
] as const;

/** "acme/checkout #482". */
export function formatSubjectReference({ repo, subjectNumber }: ListedThread): string {
  return subjectNumber === null ? repo : `${repo} #${subjectNumber}`;
}

export function getTitle({ title }: ListedThread, t: Translate): string {
  return title || t('untitled');
}

export function getTypeName({ remoteSubjectType }: ListedThread, t: Translate): string {
  return isSecuritySubjectType(remoteSubjectType)
    ? t('types.security')
    : t(`types.${remoteSubjectType}`, { defaultValue: t('types.unknown') });
}

/** The actor's login, or the name of the GitHub feature that sends a subject without an actor. */
export function getSenderName(notification: Notification, t: Translate): string {
  if (notification.actorLogin !== null) {
    return notification.actorLogin;
  }
  if (notification.subjectType === 'CheckSuite') {
    return t('sources.actions');
  }
  if (notification.actorKind === 'ai') {
    return t('sources.agent');
  }
  return t(notification.subjectType === 'Other' ? 'sources.github' : 'sources.unknown');
}

/** What the actor did. GitHub's `reason` comes last, because it persists through later activity. */
export function describeReason(
  notification: Notification,
  t: Translate,
): { text: string; color: AccentColor } {
  const { activity, actorLogin, actorSource, pendingHumanRequests, reason } = notification;
  if (activity?.verdict) {
    return {
      text: t(`verdicts.${activity.verdict}`),
      color: activity.verdict === 'approved' ? 'green' : 'red',
    };
  }
  const requestKind = REQUEST_PRIORITY.find(kind =>
    pendingHumanRequests.some(
      request => request.kind === kind && request.actor.login === actorLogin,
    ),
  );
  if (requestKind) {
    return { text: t(`requests.${requestKind}`), color: 'green' };
  }
  const isPost = actorSource === 'humanRequest' || actorSource === 'latestPost';
  return {
    text: t(`reasons.${isPost ? 'comment' : reason}`, { defaultValue: t('reasons.unknown') }),
    color: 'labelSecondary',
  };
}

/** Falls back to the actor's latest post when `activity` has no text, as for a review request. */
export function getSnippet({ activity, actorLogin, details }: Notification): string | null {
  const posts = details ? [...details.latestPosts, details.creation] : [];
  return activity?.snippet ?? posts.find(post => post.actor.login === actorLogin)?.snippet ?? null;
}
