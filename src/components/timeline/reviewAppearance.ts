import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Eye from 'lucide-react-native/icons/eye';
import FileDiff from 'lucide-react-native/icons/file-diff';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReviewDecision, ReviewOutcome } from '../../types/conversation';
import type { IconAppearance } from '../ui/Icon';

export const REVIEW_APPEARANCE: Record<ReviewOutcome | ReviewDecision, IconAppearance> = {
  approved: { icon: CircleCheck, color: 'green' },
  changesRequested: { icon: FileDiff, color: 'red' },
  commented: { icon: Eye, color: 'labelSecondary' },
  dismissed: { icon: CircleSlash, color: 'labelSecondary' },
  required: { icon: UserRoundSearch, color: 'orange' },
};
