import * as v from 'valibot';
import type { Actor } from '../../types/actor';

const BOT_SUFFIX = '[bot]';

/** GitHub shows a deleted account under this login. */
const DELETED_ACTOR: Actor = { login: 'ghost', isBotAccount: false, avatarUrl: null };

/** REST gives these apps a display name as login, and `Copilot` names two different apps. */
const APP_SLUG_BY_ACCOUNT_ID: Record<number, string> = {
  175728472: 'copilot-pull-request-reviewer',
  198982749: 'copilot-swe-agent',
  242468646: 'anthropic-code-agent',
  242516109: 'openai-code-agent',
};

function createActor(login: string, accountType: string, avatarUrl: string): Actor {
  const hasBotSuffix = login.toLowerCase().endsWith(BOT_SUFFIX);
  const isBotAccount = hasBotSuffix || accountType === 'Bot';
  return {
    login: isBotAccount && !hasBotSuffix ? login + BOT_SUFFIX : login,
    isBotAccount,
    avatarUrl,
  };
}

export const graphqlActorSchema = v.pipe(
  v.nullable(v.object({ __typename: v.string(), login: v.string(), avatarUrl: v.string() })),
  v.transform(actor =>
    actor ? createActor(actor.login, actor.__typename, actor.avatarUrl) : DELETED_ACTOR,
  ),
);

export const restActorSchema = v.pipe(
  v.nullable(
    v.object({ id: v.number(), type: v.string(), login: v.string(), avatar_url: v.string() }),
  ),
  v.transform(user =>
    user
      ? createActor(APP_SLUG_BY_ACCOUNT_ID[user.id] ?? user.login, user.type, user.avatar_url)
      : DELETED_ACTOR,
  ),
);

/** An ISO 8601 string, as epoch milliseconds. */
export const timestampSchema = v.pipe(v.string(), v.transform(Date.parse), v.number());

/** The `nodes` of a GraphQL connection, without the nulls that a field error leaves. */
export function createNodesSchema<Node>(
  nodeSchema: v.GenericSchema<unknown, Node>,
): v.GenericSchema<unknown, Node[]> {
  return v.pipe(
    v.nullable(v.array(v.nullable(nodeSchema)), []),
    v.transform(nodes => nodes.filter(node => node !== null)),
  );
}
