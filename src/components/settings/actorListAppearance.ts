import type { ActorListKind } from '../../types/actor';
import { LANE_APPEARANCE } from '../laneAppearance';
import type { IconAppearance } from '../ui/Icon';

export const ACTOR_LIST_APPEARANCE: Record<ActorListKind, IconAppearance> = {
  ai: LANE_APPEARANCE.ai,
  bot: LANE_APPEARANCE.bots,
};
