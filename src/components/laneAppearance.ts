import Bot from 'lucide-react-native/icons/bot';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Lane } from '../types/actor';
import type { IconAppearance } from './ui/Icon';

export const LANE_APPEARANCE: Record<Lane, IconAppearance> = {
  humans: { icon: UserRound, color: 'green' },
  ai: { icon: Sparkles, color: 'purple' },
  bots: { icon: Bot, color: 'orange' },
};
