import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { classifyActor } from '../../triage/actors/classifyActor';
import type { ConversationPost } from '../../types/conversation';
import type { Thread } from '../../types/thread';
import { MarkdownBody } from '../markdown/MarkdownBody';
import { InsetCard } from '../ui/InsetCard';
import { Label } from '../ui/Label';
import { PostByline } from './PostByline';
import { rowStyles } from './rowStyles';

interface DescriptionCardProps {
  thread: Thread;
  /** Until it has loaded, the card shows the notification's author and snippet. */
  description: ConversationPost | null;
}

export function DescriptionCard({
  thread,
  description,
}: DescriptionCardProps): ReactElement | null {
  const { t } = useTranslation('conversation');
  const actorLists = useAppSelector(state => state.actorLists);
  const creation = thread.details?.creation;
  const author = description?.author ?? creation?.actor;
  const publishedAt = description?.publishedAt ?? creation?.createdAt;
  if (author === undefined || publishedAt === undefined) {
    return null;
  }
  return (
    <InsetCard>
      <View>
        <View style={rowStyles.header}>
          <PostByline
            author={author}
            actorKind={classifyActor(author, actorLists).kind}
            publishedAt={publishedAt}
            isSubjectAuthor
          />
        </View>
        <View style={rowStyles.body}>
          {description?.body.trim() ? (
            <MarkdownBody source={description.body} repo={thread.repo} />
          ) : (
            <Label color="labelSecondary">
              {description ? t('noDescription') : creation?.snippet}
            </Label>
          )}
        </View>
      </View>
    </InsetCard>
  );
}
