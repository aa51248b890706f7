export const LANES = ['humans', 'ai', 'bots'] as const;
export type Lane = (typeof LANES)[number];

export const ACTOR_KINDS = ['human', 'ai', 'bot'] as const;
export type ActorKind = (typeof ACTOR_KINDS)[number];

export interface Actor {
  /** REST spelling: the login of a GitHub App ends with `[bot]`. */
  login: string;
  isBotAccount: boolean;
  avatarUrl: string | null;
}

export type ActorListKind = Exclude<ActorKind, 'human'>;

/** Lowercase logins that the user treats as AI agents or as bots. */
export type ActorLists = Record<ActorListKind, string[]>;
