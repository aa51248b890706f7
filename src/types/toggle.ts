import type { ManualState } from './thread';

export type Toggle =
  | { name: 'read' | 'unread' | 'unsnooze' | 'mute' | 'unmute' | 'archive' | 'unarchive' }
  | { name: 'snooze'; until: number };

export interface ManualChange {
  threadId: string;
  /** The thread's `updatedAt` on the screen when the user acted. */
  seenUpdatedAt: number;
  /** The thread was an alert on the screen, so no later sync may treat that alert as new. */
  isAlertSeen: boolean;
  state: Partial<ManualState>;
}

export type MutationKind = 'read' | 'archive' | 'mute' | 'unmute';

/** A toggle that GitHub refused, and the title of its thread. */
export interface Revert {
  kind: MutationKind;
  title: string;
}

export interface NewMutation {
  threadId: string;
  kind: MutationKind;
  queuedAt: number;
  /** The manual field's value to restore when GitHub refuses the mutation. */
  previousValue: boolean | null;
  /** True once a request has started. GitHub may have applied it even if no response came. */
  isAttempted: boolean;
}

export interface Mutation extends NewMutation {
  /** Increases in queue order and is never reused. */
  id: number;
}
