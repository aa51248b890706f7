import type { ActorKind, ActorLists } from '../../types/actor';
import type { ActorResolution, ActorSource } from '../../types/notification';
import type { Activity, Thread } from '../../types/thread';
import { classifyActor } from './classifyActor';
import { isSecuritySubjectType } from '../subjectPredicates';

/** The actor is the newest human requester, else the latest poster, else the subject's author. */
export function resolveActor(thread: Thread, actorLists: ActorLists): ActorResolution {
  const { details } = thread;
  if (!details) {
    return {
      activity: null,
      actorLogin: null,
      actorKind: getKindFromSubjectType(thread),
      actorSource: 'none',
      actorKindSource: 'subjectType',
      pendingHumanRequests: [],
    };
  }

  const getKind = (activity: Activity): ActorKind => classifyActor(activity.actor, actorLists).kind;
  const pendingHumanRequests = details.pendingRequests.filter(
    request => getKind(request) === 'human',
  );
  const createResolution = (activity: Activity, actorSource: ActorSource): ActorResolution => {
    const { kind, source } = classifyActor(activity.actor, actorLists);
    return {
      activity,
      actorLogin: activity.actor.login,
      actorKind: kind,
      actorSource,
      actorKindSource: source,
      pendingHumanRequests,
    };
  };

  const pendingHumanRequest = pendingHumanRequests[0];
  if (pendingHumanRequest) {
    return createResolution(pendingHumanRequest, 'humanRequest');
  }

  // A coverage or deploy bot must not become the actor of a subject that other automation opened.
  const isOpenedByHuman = getKind(details.creation) === 'human';
  const latestPost = details.latestPosts.find(
    post =>
      isOpenedByHuman ||
      getKind(post) !== 'bot' ||
      post.actor.login === details.creation.actor.login,
  );
  return latestPost
    ? createResolution(latestPost, 'latestPost')
    : createResolution(details.creation, 'author');
}

function getKindFromSubjectType({ remoteSubjectType, reason }: Thread): ActorKind {
  if (remoteSubjectType === 'AgentSessionThread') {
    return 'ai';
  }
  const isSecurityAlert = reason === 'security_alert' || isSecuritySubjectType(remoteSubjectType);
  return remoteSubjectType === 'CheckSuite' || isSecurityAlert ? 'bot' : 'human';
}
