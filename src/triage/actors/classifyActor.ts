import type { Actor, ActorKind, ActorLists } from '../../types/actor';
import type { ActorKindSource } from '../../types/notification';

interface ActorClassification {
  kind: ActorKind;
  source: ActorKindSource;
}

export function classifyActor(actor: Actor, actorLists: ActorLists): ActorClassification {
  const login = actor.login.toLowerCase();
  if (actorLists.ai.includes(login)) {
    return { kind: 'ai', source: 'aiList' };
  }
  if (actor.isBotAccount) {
    return { kind: 'bot', source: 'botAccount' };
  }
  if (actorLists.bot.includes(login)) {
    return { kind: 'bot', source: 'botList' };
  }
  return { kind: 'human', source: 'userAccount' };
}

export function hasLogin(actor: Actor, login: string): boolean {
  return actor.login.toLowerCase() === login.toLowerCase();
}
