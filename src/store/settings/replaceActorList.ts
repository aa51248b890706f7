import { difference, uniq } from 'es-toolkit';
import type { ActorListKind, ActorLists } from '../../types/actor';

/** Makes `logins` the list `kind`, and removes them from the other list. */
export function replaceActorList(
  { ai, bot }: ActorLists,
  kind: ActorListKind,
  logins: string[],
): ActorLists {
  const list = uniq(logins.map(login => login.toLowerCase())).sort();
  return { ai: difference(ai, list), bot: difference(bot, list), [kind]: list };
}
