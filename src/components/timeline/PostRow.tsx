import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, usePalette } from '../../theme';
import type { PostItem } from '../../types/timeline';
import { LANE_APPEARANCE } from '../laneAppearance';
import { MarkdownBody } from '../markdown/MarkdownBody';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { PostByline } from './PostByline';
import { REVIEW_APPEARANCE } from './reviewAppearance';
import { RowHeader } from './RowHeader';
import { rowStyles } from './rowStyles';

interface PostRowProps {
  item: PostItem;
  repo: string;
  onToggle(): void;
}

export function PostRow({ item, repo, onToggle }: PostRowProps): ReactElement {
  const { post, expansion } = item;
  const isCollapsed = expansion === 'collapsed';
  return (
    <>
      <RowHeader expansion={expansion} onToggle={onToggle}>
        {isCollapsed ? (
          <CollapsedPostSummary item={item} />
        ) : (
          <PostByline
            author={post.author}
            actorKind={item.actorKind}
            publishedAt={post.publishedAt}
            isSubjectAuthor={item.isSubjectAuthor}
            isNew={item.isNew}
            reviewOutcome={post.reviewOutcome}
          />
        )}
      </RowHeader>
      {!isCollapsed && post.body.trim() !== '' && (
        <View style={rowStyles.body}>
          <MarkdownBody key={post.id} source={post.body} repo={repo} />
        </View>
      )}
    </>
  );
}

function CollapsedPostSummary({ item }: { item: PostItem }): ReactElement {
  const { t } = useTranslation('conversation');
  const palette = usePalette();
  const { author, reviewOutcome } = item.post;
  const isBot = item.actorKind === 'bot';
  return (
    <>
      <Icon icon={isBot ? LANE_APPEARANCE.bots.icon : EyeOff} size={16} />
      <Label
        variant="footnote"
        color="labelSecondary"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.summary}
      >
        {t(isBot ? 'collapsedBot' : 'collapsedHidden', { login: author.login })}
      </Label>
      {reviewOutcome && reviewOutcome !== 'commented' && (
        <View aria-label={t(`reviews.${reviewOutcome}`)}>
          <Icon {...REVIEW_APPEARANCE[reviewOutcome]} size={16} />
        </View>
      )}
      {item.isNew && (
        <View
          aria-label={t('chips.new')}
          style={[styles.newDot, { backgroundColor: palette.blue }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  newDot: { width: 8, height: 8, borderRadius: cornerRadius.pill },
});
