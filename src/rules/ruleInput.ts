import type { FieldName, FieldValue } from './fields';
import { normalizeQuotes } from './normalizeQuotes';

export type FieldValues = Record<FieldName, FieldValue>;

/** One item's fields, prepared once for all rules. */
export interface RuleInput {
  /** For `matches`, which is case-sensitive. */
  values: FieldValues;
  lowercaseValues: FieldValues;
}

/** Smart quotes in the title become ASCII quotes, as they do in an expression. */
export function createRuleInput(fieldValues: FieldValues): RuleInput {
  const { actor, author, repo, reason, type } = fieldValues;
  const title = fieldValues.title && normalizeQuotes(fieldValues.title);
  return {
    values: { ...fieldValues, title },
    lowercaseValues: {
      ...fieldValues,
      actor: actor && actor.toLowerCase(),
      author: author && author.toLowerCase(),
      repo: repo && repo.toLowerCase(),
      reason: reason && reason.toLowerCase(),
      type: type && type.toLowerCase(),
      title: title && title.toLowerCase(),
    },
  };
}
