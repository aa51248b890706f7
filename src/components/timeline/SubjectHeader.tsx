import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { Conversation } from '../../types/conversation';
import type { Thread } from '../../types/thread';
import { getTitle } from '../inbox/describeNotification';
import { CHECK_APPEARANCE, getSubjectAppearance } from '../subjectAppearance';
import { Chip } from '../ui/Chip';
import { Icon, type IconAppearance } from '../ui/Icon';
import { Label } from '../ui/Label';
import { BranchPair } from './BranchPair';
import { DiffStat } from './DiffStat';
import { REVIEW_APPEARANCE } from './reviewAppearance';

interface SubjectHeaderProps {
  thread: Thread;
  conversation: Conversation | null;
}

export function SubjectHeader({ thread, conversation }: SubjectHeaderProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common', 'conversation']);
  // A sync can be more recent than the cached conversation.
  const current = conversation && conversation.fetchedAt >= thread.fetchedAt ? conversation : null;
  const { state, checks } = current ?? thread.details ?? conversation ?? {};
  const { changes, reviewDecision, labels = [] } = conversation ?? {};
  return (
    <View style={styles.header}>
      <Label role="heading" variant="title" selectable>
        {current?.title ?? getTitle(thread, t)}
      </Label>
      {state && (
        <View style={styles.chips}>
          <Chip {...getSubjectAppearance(thread, state)} label={t(`common:states.${state}`)} />
          {changes && <BranchPair changes={changes} />}
        </View>
      )}
      {(checks || changes) && (
        <View style={styles.facts}>
          {checks && (
            <StatusFact {...CHECK_APPEARANCE[checks]} text={t(`common:checks.${checks}`)} />
          )}
          {reviewDecision && (
            <StatusFact
              {...REVIEW_APPEARANCE[reviewDecision]}
              text={t(`conversation:reviews.${reviewDecision}`)}
            />
          )}
          {changes && <DiffStat changes={changes} />}
        </View>
      )}
      {labels.length > 0 && (
        <View
          accessible
          aria-label={t('conversation:labels', { names: labels.join(', ') })}
          style={styles.chips}
        >
          {labels.map(name => (
            <Chip key={name} icon={Tag} label={name} />
          ))}
        </View>
      )}
    </View>
  );
}

function StatusFact({ icon, color, text }: IconAppearance & { text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon icon={icon} color={color} size={15} />
      <Label variant="footnote" color="labelSecondary" style={styles.factText}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space[8], paddingVertical: space[12] },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space[12], rowGap: space[4] },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space[4] },
  factText: { flexShrink: 1 },
});
