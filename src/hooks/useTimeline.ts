import { useCallback, useMemo, useState } from 'react';
import { buildTimeline } from '../triage/conversation/buildTimeline';
import type { Conversation } from '../types/conversation';
import type { Expansion, TimelineItem } from '../types/timeline';
import { useAppSelector } from './storeHooks';

interface Timeline {
  items: TimelineItem[];
  toggleExpansion(item: TimelineItem): void;
}

/** Holds the expanded state outside the rows, which the list recycles. */
export function useTimeline(conversation: Conversation | null, seenUntil: number | null): Timeline {
  const actorLists = useAppSelector(state => state.actorLists);
  const viewerLogin = useAppSelector(state => state.session.account?.login ?? '');
  const [expansions, setExpansions] = useState<Record<string, Expansion>>({});
  const items = useMemo(
    () =>
      conversation
        ? buildTimeline(conversation, { actorLists, viewerLogin, seenUntil, expansions })
        : [],
    [actorLists, conversation, expansions, seenUntil, viewerLogin],
  );
  const toggleExpansion = useCallback(
    ({ id, expansion }: TimelineItem) =>
      setExpansions(previous => ({
        ...previous,
        [id]: expansion === 'collapsed' ? 'expanded' : 'collapsed',
      })),
    [],
  );
  return { items, toggleExpansion };
}
