import account from './en/account.json';
import alerts from './en/alerts.json';
import common from './en/common.json';
import connect from './en/connect.json';
import conversation from './en/conversation.json';
import explanation from './en/explanation.json';
import inbox from './en/inbox.json';
import lock from './en/lock.json';
import markdown from './en/markdown.json';
import rules from './en/rules.json';
import settings from './en/settings.json';
import toggles from './en/toggles.json';

/** One namespace per feature. */
export const englishResources = {
  account,
  alerts,
  common,
  connect,
  conversation,
  explanation,
  inbox,
  lock,
  markdown,
  rules,
  settings,
  toggles,
};
