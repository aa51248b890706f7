import { nanoid } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import type { RouteParams } from '../../navigation/routes';
import type { RuleDraft } from '../../types/rule';

interface RuleDraftState {
  /** A new rule has its ID from the start, so saving twice creates one rule. */
  ruleId: string;
  initialDraft: RuleDraft;
  draft: RuleDraft;
  hasEdits: boolean;
  updateDraft(changes: Partial<RuleDraft>): void;
  /** Starts again from `draft`, which does not count as an edit. */
  resetDraft(draft: RuleDraft): void;
}

export function useRuleDraft(params: RouteParams['RuleEditor']): RuleDraftState {
  const [ruleId] = useState(() => params.ruleId ?? nanoid());
  const storedRule = useAppSelector(state => state.rules.find(rule => rule.id === ruleId));
  const [initialDraft, setInitialDraft] = useState(() => createDraft(storedRule ?? params.draft));
  const [edits, setEdits] = useState<Partial<RuleDraft>>({});
  const draft = useMemo(() => createDraft({ ...initialDraft, ...edits }), [initialDraft, edits]);
  return {
    ruleId,
    initialDraft,
    draft,
    hasEdits: !isEqual(draft, initialDraft),
    updateDraft: changes => setEdits(current => ({ ...current, ...changes })),
    resetDraft(newDraft) {
      setInitialDraft(newDraft);
      setEdits({});
    },
  };
}

function createDraft({
  name = '',
  expression = '',
  action = 'archive',
  targetLane,
}: Partial<RuleDraft> = {}): RuleDraft {
  return {
    name,
    expression,
    action,
    targetLane: action === 'setLane' ? (targetLane ?? 'bots') : null,
  };
}
