import { i18n } from '../../i18n';
import { insertRule, removeRule, updateRule, upsertRule } from '../../rules/ruleList';
import { readRules, writeRules } from '../../services/database/ruleRepository';
import type { Rule, RuleDraft } from '../../types/rule';
import { showSaveFailure, showToast } from '../toast/toastThunks';
import type { AppThunk } from '../types';
import { rulesChanged } from './rulesSlice';

/** Resolves with false, after a toast, when the rules could not be stored. */
type RuleThunk = AppThunk<Promise<boolean>>;

/** Updates the rule `ruleId`, or creates it as the last rule. */
export function saveRule(ruleId: string, draft: RuleDraft): RuleThunk {
  return async (dispatch, _getState, { services }) => {
    const isSaved = await dispatch(changeRules(rules => upsertRule(rules, ruleId, draft)));
    if (isSaved && draft.action === 'alert') {
      // An alert rule also applies without the permission, so the prompt is not awaited.
      services.alertNotifier.requestPermission().catch(() => undefined);
    }
    return isSaved;
  };
}

export function setRuleEnabled(ruleId: string, enabled: boolean): RuleThunk {
  return changeRules(rules => updateRule(rules, ruleId, { enabled }));
}

export function moveRule(fromIndex: number, toIndex: number): RuleThunk {
  return changeRules(rules => {
    const rule = rules[fromIndex];
    return rule ? insertRule(rules, rule, toIndex) : rules;
  });
}

export function deleteRule(rule: Rule): RuleThunk {
  return async dispatch => {
    const isSaved = await dispatch(changeRules(rules => removeRule(rules, rule.id)));
    if (isSaved) {
      const undo = changeRules(rules => insertRule(rules, rule, rule.order));
      dispatch(showToast('delete', i18n.t('rules:deleted'), undo));
    }
    return isSaved;
  };
}

/** Reclassifies the cache at once, and reverts when the write fails. */
function changeRules(applyChange: (rules: Rule[]) => Rule[]): RuleThunk {
  return async (dispatch, getState, { services: { database } }) => {
    const previousRules = getState().rules;
    const rules = applyChange(previousRules);
    dispatch(rulesChanged(rules));
    try {
      await writeRules(database, rules);
      return true;
    } catch {
      // `previousRules` can hold an earlier change that failed too, so the stored rules come first.
      const storedRules = await readRules(database).catch(() => null);
      dispatch(rulesChanged(storedRules ?? previousRules));
      dispatch(showSaveFailure());
      return false;
    }
  };
}
