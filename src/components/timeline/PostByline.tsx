import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatAge, formatTimeAgo } from '../../i18n/formatTime';
import { space } from '../../theme';
import type { Actor, ActorKind } from '../../types/actor';
import type { ReviewOutcome } from '../../types/conversation';
import { LANE_APPEARANCE } from '../laneAppearance';
import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { Label } from '../ui/Label';
import { REVIEW_APPEARANCE } from './reviewAppearance';

interface PostBylineProps {
  author: Actor;
  actorKind: ActorKind;
  publishedAt: number;
  isSubjectAuthor: boolean;
  isNew?: boolean;
  reviewOutcome?: ReviewOutcome | null;
}

export function PostByline({
  author,
  actorKind,
  publishedAt,
  isSubjectAuthor,
  isNew,
  reviewOutcome,
}: PostBylineProps): ReactElement {
  const { t } = useTranslation('conversation');
  const now = useCurrentTime();
  return (
    <View style={styles.byline}>
      <View style={styles.author}>
        <Avatar name={author.login} url={author.avatarUrl} size={22} />
        <Label variant="footnote" weight="semibold" numberOfLines={1} style={styles.login}>
          {author.login}
        </Label>
        <Label
          variant="footnote"
          color="labelSecondary"
          aria-label={formatTimeAgo(publishedAt, now)}
        >
          {formatAge(publishedAt, now)}
        </Label>
      </View>
      <View style={styles.chips}>
        {reviewOutcome && (
          <Chip {...REVIEW_APPEARANCE[reviewOutcome]} label={t(`reviews.${reviewOutcome}`)} />
        )}
        {actorKind === 'ai' && <Chip {...LANE_APPEARANCE.ai} label={t('chips.ai')} />}
        {actorKind === 'bot' && <Chip {...LANE_APPEARANCE.bots} label={t('chips.bot')} />}
        {isSubjectAuthor && <Chip label={t('chips.author')} />}
        {isNew && <Chip color="blue" label={t('chips.new')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space[4] },
  author: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
  },
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: space[4] },
  login: { flexShrink: 1 },
});
