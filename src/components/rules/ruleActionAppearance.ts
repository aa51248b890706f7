import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { RuleAction } from '../../types/rule';
import { STATE_FILTER_APPEARANCE } from '../inbox/stateFilterAppearance';
import type { IconAppearance } from '../ui/Icon';

export const RULE_ACTION_APPEARANCE: Record<RuleAction, IconAppearance> = {
  archive: STATE_FILTER_APPEARANCE.archived,
  collapse: STATE_FILTER_APPEARANCE.collapsed,
  alert: { icon: ShieldAlert, color: 'red' },
  mute: STATE_FILTER_APPEARANCE.muted,
  setLane: { icon: ArrowRightLeft, color: 'purple' },
};
