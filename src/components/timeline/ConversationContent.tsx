import type { ReactElement } from 'react';
import { useConversation } from '../../hooks/useConversation';
import { useTimeline } from '../../hooks/useTimeline';
import type { Thread } from '../../types/thread';
import { ConversationBanner } from './ConversationBanner';
import { DescriptionCard } from './DescriptionCard';
import { LoadFailurePanel } from './LoadFailurePanel';
import { SubjectHeader } from './SubjectHeader';
import { TimelineCaption } from './TimelineCaption';
import { TimelineList } from './TimelineList';
import { TruncationNotice } from './TruncationNotice';

export function ConversationContent({ thread }: { thread: Thread }): ReactElement {
  const { conversation, failure, seenUntil, isRefreshing, refresh } = useConversation(thread);
  const { items, toggleExpansion } = useTimeline(conversation, seenUntil);
  const header = (
    <>
      <SubjectHeader thread={thread} conversation={conversation} />
      {failure && !conversation ? (
        <LoadFailurePanel thread={thread} failure={failure} onRetry={refresh} />
      ) : (
        <>
          <DescriptionCard thread={thread} description={conversation?.description ?? null} />
          <TimelineCaption isLoading={!conversation} isEmpty={items.length === 0} />
        </>
      )}
    </>
  );
  return (
    <>
      {conversation && (
        <ConversationBanner conversation={conversation} failure={failure} onRetry={refresh} />
      )}
      <TimelineList
        items={items}
        repo={thread.repo}
        header={header}
        footer={conversation?.isTruncated ? <TruncationNotice thread={thread} /> : null}
        isRefreshing={isRefreshing && conversation !== null}
        onRefresh={refresh}
        onToggle={toggleExpansion}
      />
    </>
  );
}
