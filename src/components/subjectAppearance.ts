import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CircleX from 'lucide-react-native/icons/circle-x';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import GitMerge from 'lucide-react-native/icons/git-merge';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import GitPullRequestClosed from 'lucide-react-native/icons/git-pull-request-closed';
import GitPullRequestDraft from 'lucide-react-native/icons/git-pull-request-draft';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import MessageSquareCheck from 'lucide-react-native/icons/message-square-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Rocket from 'lucide-react-native/icons/rocket';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { isSecuritySubjectType } from '../triage/subjectPredicates';
import type { CheckState, SubjectState } from '../types/subject';
import type { ListedThread } from '../types/thread';
import type { IconAppearance } from './ui/Icon';

export const CHECK_APPEARANCE: Record<CheckState, IconAppearance> = {
  passed: { icon: Check, color: 'green' },
  failed: { icon: X, color: 'red' },
  pending: { icon: CircleDashed, color: 'orange' },
};

const PULL_REQUEST_APPEARANCE: Record<SubjectState, IconAppearance> = {
  open: { icon: GitPullRequest, color: 'green' },
  draft: { icon: GitPullRequestDraft, color: 'labelSecondary' },
  closed: { icon: GitPullRequestClosed, color: 'red' },
  merged: { icon: GitMerge, color: 'purple' },
};

const STATELESS_APPEARANCE: Record<string, IconAppearance> = {
  PullRequest: { icon: GitPullRequest, color: 'labelSecondary' },
  Issue: { icon: CircleDot, color: 'labelSecondary' },
  Discussion: { icon: MessagesSquare, color: 'blue' },
  Release: { icon: Tag, color: 'blue' },
  Commit: { icon: GitCommitHorizontal, color: 'blue' },
  WorkflowRun: { icon: Rocket, color: 'orange' },
  RepositoryInvitation: { icon: MailPlus, color: 'blue' },
  AgentSessionThread: { icon: Sparkles, color: 'purple' },
};

export function getSubjectAppearance(
  { remoteSubjectType, title }: ListedThread,
  state: SubjectState | null | undefined,
): IconAppearance {
  if (remoteSubjectType === 'PullRequest' && state) {
    return PULL_REQUEST_APPEARANCE[state];
  }
  if (remoteSubjectType === 'Issue' && state) {
    return state === 'open'
      ? { icon: CircleDot, color: 'green' }
      : { icon: CircleCheck, color: 'purple' };
  }
  if (remoteSubjectType === 'Discussion' && state === 'closed') {
    return { icon: MessageSquareCheck, color: 'purple' };
  }
  if (remoteSubjectType === 'CheckSuite') {
    return getWorkflowAppearance(title);
  }
  if (isSecuritySubjectType(remoteSubjectType)) {
    return { icon: ShieldAlert, color: 'red' };
  }
  return STATELESS_APPEARANCE[remoteSubjectType] ?? { icon: Bell, color: 'labelSecondary' };
}

/** GitHub reports the result of a workflow run only in the notification's title. */
function getWorkflowAppearance(title: string): IconAppearance {
  if (/ failed( at startup)? for /.test(title)) {
    return { icon: CircleX, color: 'red' };
  }
  return title.includes(' succeeded for ')
    ? { icon: CircleCheckBig, color: 'green' }
    : { icon: CircleSlash, color: 'labelSecondary' };
}
