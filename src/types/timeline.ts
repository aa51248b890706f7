import type { ActorKind } from './actor';
import type { ConversationPost, ReviewThread } from './conversation';

/** A `fixed` item is always shown in full. */
export type Expansion = 'fixed' | 'collapsed' | 'expanded';

interface TimelineItemBase {
  id: string;
  /** Adjacent items with the same value share a card. */
  cardId: string;
  expansion: Expansion;
  /** The item is a new post, or hides one while it is collapsed. */
  isNew: boolean;
}

export interface PostItem extends TimelineItemBase {
  type: 'post';
  post: ConversationPost;
  actorKind: ActorKind;
  isSubjectAuthor: boolean;
}

/** The file path and diff hunk of a review thread. Each of its comments is an item of its own. */
export interface ThreadHeaderItem extends TimelineItemBase {
  type: 'threadHeader';
  thread: ReviewThread;
}

export type TimelineItem = PostItem | ThreadHeaderItem;
