import { ACTOR_KINDS, type ActorKind } from '../../types/actor';
import type { ThreadSignals } from '../../types/signals';
import type { SubjectSnapshot } from '../../types/subject';
import type { ListedThread, Thread } from '../../types/thread';
import { isSecurityItem } from '../isSecurityItem';
import { parseBodySeverity } from './parseBodySeverity';
import { parseBump } from '../parseBump';
import { parseRenovateBump } from './parseRenovateBump';
import { parseSeverity } from '../parseSeverity';
import { summarizeReviewers } from './summarizeReviewers';

/** The signals of a thread whose subject has not been fetched. */
export function deriveListingSignals(listed: ListedThread): ThreadSignals {
  return {
    bump: parseBump(listed.title),
    titleSeverity: parseSeverity(listed.title),
    bodySeverity: null,
    securityAuthorKinds: findSecurityAuthorKinds(listed, null, []),
    reviewers: [],
  };
}

/** Without a `snapshot`, the signals that came from the previous one remain. */
export function deriveSignals(thread: Thread, snapshot: SubjectSnapshot | null): ThreadSignals {
  const { title, signals: stored } = thread;
  const titleBump = parseBump(title);
  const titleSeverity = parseSeverity(title);
  const securityAuthorKinds = findSecurityAuthorKinds(thread, snapshot, stored.securityAuthorKinds);
  if (!snapshot) {
    return { ...stored, bump: titleBump ?? stored.bump, titleSeverity, securityAuthorKinds };
  }
  const { description, posts } = snapshot;
  return {
    bump: titleBump ?? parseRenovateBump(title, description),
    titleSeverity,
    bodySeverity: securityAuthorKinds.length > 0 ? parseBodySeverity(description.body) : null,
    securityAuthorKinds,
    reviewers: summarizeReviewers(thread, posts),
  };
}

/** Keeps `storedKinds`, because later posts push a scanner's comment out of the fetched window. */
function findSecurityAuthorKinds(
  { reason, remoteSubjectType, title }: ListedThread,
  snapshot: SubjectSnapshot | null,
  storedKinds: ActorKind[],
): ActorKind[] {
  const evidence = {
    reason,
    subjectType: remoteSubjectType,
    title,
    body: snapshot?.description.body ?? null,
    authorLogin: snapshot?.description.author.login ?? null,
    commenterLogins: snapshot?.posts.map(post => post.author.login) ?? [],
  };
  return ACTOR_KINDS.filter(
    authorKind => storedKinds.includes(authorKind) || isSecurityItem({ ...evidence, authorKind }),
  );
}
