import type { FakeAccount } from './accounts';
import type {
  FakeComment,
  FakeEvent,
  FakeGitHubOptions,
  FakeInlineComment,
  FakeReview,
  FakeSubject,
  InlineCommentInput,
  Reviewer,
  ReviewState,
} from './model';
import { findMentionReason, hasHigherPriority, UNMUTING_REASONS } from './notificationReasons';

export interface ThreadEnvironment {
  readonly viewer: FakeAccount;
  readonly options: FakeGitHubOptions;
  createId(): number;
  createTimestamp(): number;
}

interface ReviewInput {
  state?: ReviewState;
  body?: string;
  comments?: InlineCommentInput[];
}

/** A subject and the viewer's notification thread for it. Each activity notifies as GitHub does. */
export class FakeThread {
  readonly id: string;
  readonly createdAt: number;
  readonly comments: FakeComment[] = [];
  readonly reviews: FakeReview[] = [];
  readonly events: FakeEvent[] = [];
  requestedReviewers: Reviewer[] = [];
  unread = true;
  ignored = false;
  updatedAt: number;
  /** Orders the listing and decides on 304. The viewer's own activity does not advance it. */
  notifiedAt: number;
  lastReadAt: number | null = null;
  doneAt: number | null = null;
  latestActivity: 'comment' | 'review' | 'push' | 'other' = 'other';

  constructor(
    private readonly environment: ThreadEnvironment,
    readonly subject: FakeSubject,
    public reason: string,
  ) {
    this.id = String(environment.createId());
    this.createdAt = environment.createTimestamp();
    this.updatedAt = this.createdAt;
    this.notifiedAt = this.createdAt;
    this.updateReason(findMentionReason(subject.body ?? '', environment.viewer.login));
  }

  get done(): boolean {
    return this.doneAt !== null;
  }

  get inlineComments(): FakeInlineComment[] {
    return this.reviews.flatMap(review => review.comments);
  }

  addComment(author: FakeAccount | null, body: string = 'Looks reasonable to me.'): this {
    const createdAt = this.recordPost(author, 'comment', body);
    this.comments.push({ id: this.environment.createId(), author, body, createdAt });
    return this;
  }

  addDiscussionReply(commentIndex: number, author: FakeAccount, body: string): this {
    const comment = this.comments[commentIndex];
    if (!comment) {
      throw new Error(`Thread id=${this.id} has no comment at commentIndex=${commentIndex}.`);
    }
    const createdAt = this.recordPost(author, 'comment', body);
    comment.replies ??= [];
    comment.replies.push({ id: this.environment.createId(), author, body, createdAt });
    return this;
  }

  addReview(
    author: FakeAccount | null,
    { state = 'COMMENTED', body = '', comments = [] }: ReviewInput,
  ): this {
    const text = [body, ...comments.map(comment => comment.body)].join('\n');
    const createdAt = this.recordPost(author, 'review', text);
    this.reviews.push({
      id: this.environment.createId(),
      author,
      body,
      createdAt,
      state,
      comments: comments.map(comment => ({
        ...comment,
        id: this.environment.createId(),
        author,
        createdAt,
      })),
    });
    return author ? this.withdrawReviewRequest(author) : this;
  }

  /** Replies in the thread of the newest inline comment. Each reply has its own empty review. */
  addReply(author: FakeAccount | null, body: string): this {
    const previous = this.inlineComments.at(-1);
    if (!previous) {
      throw new Error(`Thread id=${this.id} has no inline comment to reply to.`);
    }
    const { id, path, diffHunk, inReplyToId = id } = previous;
    return this.addReview(author, { comments: [{ body, path, diffHunk, inReplyToId }] });
  }

  requestReview(actor: FakeAccount, target: Reviewer = this.environment.viewer): this {
    const concernsViewer = target === this.environment.viewer || target === 'viewerTeam';
    const createdAt = this.recordActivity(
      actor,
      'other',
      concernsViewer ? 'review_requested' : null,
    );
    this.events.push({ type: 'REVIEW_REQUESTED_EVENT', actor, target, createdAt });
    this.withdrawReviewRequest(target).requestedReviewers.push(target);
    return this;
  }

  withdrawReviewRequest(target: Reviewer = this.environment.viewer): this {
    this.requestedReviewers = this.requestedReviewers.filter(reviewer => reviewer !== target);
    return this;
  }

  assignViewer(actor: FakeAccount): this {
    const createdAt = this.recordActivity(actor, 'other', 'assign');
    this.events.push({ type: 'ASSIGNED_EVENT', actor, target: this.environment.viewer, createdAt });
    return this;
  }

  pushCommit(actor: FakeAccount): this {
    this.recordActivity(actor, 'push', null);
    return this;
  }

  changeState(actor: FakeAccount, state: FakeSubject['state']): this {
    this.subject.state = state;
    this.recordActivity(actor, 'other', null);
    return this;
  }

  markRead(): this {
    this.unread = false;
    this.lastReadAt = this.environment.createTimestamp();
    return this;
  }

  markDone(): this {
    this.doneAt = this.environment.createTimestamp();
    return this.environment.options.doneClearsUnread ? this.markRead() : this;
  }

  private recordPost(author: FakeAccount | null, kind: 'comment' | 'review', text: string): number {
    const reason = findMentionReason(text, this.environment.viewer.login);
    return this.recordActivity(author, kind, reason);
  }

  private recordActivity(
    actor: FakeAccount | null,
    kind: FakeThread['latestActivity'],
    reason: string | null,
  ): number {
    const time = this.environment.createTimestamp();
    this.updatedAt = time;
    this.latestActivity = kind;
    if (actor === this.environment.viewer) {
      this.updateReason(kind === 'comment' ? 'comment' : null);
      this.markRead();
      return time;
    }
    this.notifiedAt = time;
    this.updateReason(reason);
    this.ignored &&= !UNMUTING_REASONS.includes(reason ?? '');
    if (!this.ignored) {
      this.unread = true;
      this.doneAt = null;
    }
    return time;
  }

  private updateReason(reason: string | null): void {
    if (reason === null) {
      return;
    }
    const hasPriority = hasHigherPriority(reason, this.reason);
    if (hasPriority || this.environment.options.reasonPolicy === 'latest') {
      this.reason = reason;
    }
  }
}
