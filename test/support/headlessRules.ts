import { createTemplateDraft } from '../../src/rules/templates';
import { saveRule } from '../../src/store/rules/ruleThunks';
import { getStateFilter } from '../../src/triage/inbox/stateFilters';
import { getNotification, store } from './headlessApp';

/** Appends a rule and returns its ID. */
export async function addRule(expression, action, targetLane = null) {
  const ruleId = `rule-${store.getState().rules.length}`;
  await store.dispatch(saveRule(ruleId, { name: ruleId, expression, action, targetLane }));
  return ruleId;
}

export function addTemplate(templateId) {
  return store.dispatch(saveRule(templateId, createTemplateDraft(templateId)));
}

/** The lane and the filter that list `thread`, such as `bots/active`. */
export function getLaneAndFilter(thread) {
  const notification = getNotification(thread);
  return `${notification.lane}/${getStateFilter(notification)}`;
}

export function getSkipReason(thread, ruleId) {
  return getNotification(thread).ruleOutcomes.find(({ rule }) => rule.id === ruleId).skipReason;
}
