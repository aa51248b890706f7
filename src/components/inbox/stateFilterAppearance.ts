import Archive from 'lucide-react-native/icons/archive';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import Inbox from 'lucide-react-native/icons/inbox';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { InboxFilter } from '../../store/inbox/inboxViewSlice';
import type { IconAppearance } from '../ui/Icon';

export const STATE_FILTER_APPEARANCE: Record<InboxFilter, IconAppearance> = {
  active: { icon: Inbox, color: 'green' },
  snoozed: { icon: Clock, color: 'orange' },
  muted: { icon: BellOff, color: 'labelSecondary' },
  archived: { icon: Archive, color: 'green' },
  collapsed: { icon: FoldVertical, color: 'blue' },
  cleared: { icon: SlidersHorizontal, color: 'green' },
};
