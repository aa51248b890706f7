import type { ActorKind, Lane } from '../../types/actor';

export const LANE_BY_ACTOR_KIND: Record<ActorKind, Lane> = {
  human: 'humans',
  ai: 'ai',
  bot: 'bots',
};
