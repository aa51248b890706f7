import type { ActorListKind } from '../types/actor';
import type { RuleDraft } from '../types/rule';

export type RouteParams = {
  Welcome: undefined;
  Connect: undefined;
  PersonalToken: undefined;
  Inbox: undefined;
  Conversation: { threadId: string };
  Rules: undefined;
  /** Edits the rule `ruleId`, or creates one that starts from `draft`. */
  RuleEditor: { ruleId?: string; draft?: Partial<RuleDraft> };
  Settings: undefined;
  ActorList: { kind: ActorListKind };
  AppInfo: undefined;
  OpenSource: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
