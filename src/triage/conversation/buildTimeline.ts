import { groupBy, partition } from 'es-toolkit';
import type { ActorLists } from '../../types/actor';
import type { Conversation, ConversationPost, ReviewThread } from '../../types/conversation';
import type { Expansion, PostItem, TimelineItem } from '../../types/timeline';
import { classifyActor, hasLogin } from '../actors/classifyActor';

const BOT_CARD_ID = 'bots';

interface TimelineOptions {
  actorLists: ActorLists;
  viewerLogin: string;
  /** Other people's later posts are new. With null, no post is. */
  seenUntil: number | null;
  /** The user's choices by item ID, which replace the defaults. */
  expansions: Record<string, Expansion>;
}

interface TimelineContext extends TimelineOptions {
  subjectAuthorLogin: string;
}

/**
 * The visible items of `conversation`, oldest first, with each review thread after the review that
 * started it. The list is flat, so that a long thread is virtualized too.
 */
export function buildTimeline(
  conversation: Conversation,
  options: TimelineOptions,
): TimelineItem[] {
  const { description, posts, reviewThreads } = conversation;
  const context = { ...options, subjectAuthorLogin: description.author.login };
  const threadsByReviewId = groupBy(reviewThreads, thread => String(thread.reviewId));
  const postSections = posts.map(post => ({
    time: post.publishedAt,
    items: buildPostSection(post, threadsByReviewId[post.id] ?? [], context),
  }));
  const threadSections = reviewThreads
    .filter(thread => thread.reviewId === null)
    .map(thread => ({
      time: thread.comments[0].publishedAt,
      items: buildThreadItems(thread, 'collapsed', context),
    }));
  return [...postSections, ...threadSections]
    .sort((first, second) => first.time - second.time)
    .flatMap(section => section.items);
}

function buildPostSection(
  post: ConversationPost,
  threads: ReviewThread[],
  context: TimelineContext,
): TimelineItem[] {
  const [botThreads, otherThreads] = partition(threads, ({ comments }) =>
    comments.every(comment => isBotPost(comment, context)),
  );
  const otherThreadItems = otherThreads.flatMap(thread =>
    buildThreadItems(thread, 'collapsed', context),
  );
  // GitHub wraps each inline reply, and inline comments without a summary, in an empty review.
  const isEmptyReview = post.reviewOutcome === 'commented' && post.body.trim() === '';
  return isEmptyReview && botThreads.length === 0
    ? otherThreadItems
    : [...buildPostItems(post, botThreads, context), ...otherThreadItems];
}

/** `botThreads` have only bots' comments, so they collapse into the line of their review. */
function buildPostItems(
  post: ConversationPost,
  botThreads: ReviewThread[],
  context: TimelineContext,
): TimelineItem[] {
  const cardId = isBotPost(post, context) ? BOT_CARD_ID : post.id;
  const item = createPostItem(post, cardId, 'collapsed', context);
  return item.expansion === 'collapsed'
    ? [{ ...item, isNew: item.isNew || botThreads.some(thread => hasNewComment(thread, context)) }]
    : [item, ...botThreads.flatMap(thread => buildThreadItems(thread, 'expanded', context))];
}

function buildThreadItems(
  thread: ReviewThread,
  defaultBotExpansion: Expansion,
  context: TimelineContext,
): TimelineItem[] {
  const { id, comments } = thread;
  const expansion = getThreadExpansion(thread, context);
  const header = { type: 'threadHeader', id, cardId: id, thread, expansion } as const;
  return expansion === 'collapsed'
    ? [{ ...header, isNew: hasNewComment(thread, context) }]
    : [
        { ...header, isNew: false },
        ...comments.map(comment => createPostItem(comment, id, defaultBotExpansion, context)),
      ];
}

/** A resolved or outdated thread starts collapsed, unless that would hide a new reply that is not a bot's. */
function getThreadExpansion(thread: ReviewThread, context: TimelineContext): Expansion {
  if (!thread.isResolved && !thread.isOutdated) {
    return 'fixed';
  }
  const hasNewReply = thread.comments.some(
    comment => isNewPost(comment, context) && !isBotPost(comment, context),
  );
  return context.expansions[thread.id] ?? (hasNewReply ? 'expanded' : 'collapsed');
}

function createPostItem(
  post: ConversationPost,
  cardId: string,
  defaultExpansion: Expansion,
  context: TimelineContext,
): PostItem {
  const actorKind = classifyActor(post.author, context.actorLists).kind;
  const isCollapsible = actorKind === 'bot' || post.isMinimized;
  return {
    type: 'post',
    id: post.id,
    cardId,
    expansion: isCollapsible ? (context.expansions[post.id] ?? defaultExpansion) : 'fixed',
    isNew: isNewPost(post, context),
    post,
    actorKind,
    // Every deleted account has the same login, and no avatar.
    isSubjectAuthor:
      post.author.avatarUrl !== null && hasLogin(post.author, context.subjectAuthorLogin),
  };
}

function hasNewComment({ comments }: ReviewThread, context: TimelineContext): boolean {
  return comments.some(comment => isNewPost(comment, context));
}

function isNewPost(post: ConversationPost, { seenUntil, viewerLogin }: TimelineContext): boolean {
  return seenUntil !== null && post.publishedAt > seenUntil && !hasLogin(post.author, viewerLogin);
}

function isBotPost({ author }: ConversationPost, { actorLists }: TimelineContext): boolean {
  return classifyActor(author, actorLists).kind === 'bot';
}
