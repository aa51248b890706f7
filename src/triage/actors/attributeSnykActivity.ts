import type { Actor } from '../../types/actor';
import type { SubjectSnapshot } from '../../types/subject';

const SNYK_ACTOR: Actor = { login: 'snyk', isBotAccount: true, avatarUrl: null };

/** Snyk opens pull requests under a person's login. This credits them to the bot `snyk`. */
export function attributeSnykActivity(title: string, snapshot: SubjectSnapshot): SubjectSnapshot {
  const { author } = snapshot.description;
  const isSnykPullRequest = /\[snyk\]/i.test(title) && snapshot.headBranch?.startsWith('snyk-');
  if (!isSnykPullRequest) {
    return snapshot;
  }
  return {
    ...snapshot,
    description: { ...snapshot.description, author: SNYK_ACTOR },
    requestEvents: snapshot.requestEvents.map(event =>
      event.actor.login === author.login ? { ...event, actor: SNYK_ACTOR } : event,
    ),
  };
}
