import { i18n } from '../i18n';
import type { Rule, RuleDraft } from '../types/rule';

const PRESET_IDS = ['minorUpdates', 'trivialReviews', 'highRiskFindings'] as const;

export const TEMPLATE_IDS = [
  'mergedAndClosed',
  'renovateUpdates',
  'deployAndCoverage',
  'securityItems',
  'teamReviews',
  ...PRESET_IDS,
] as const;
type TemplateId = (typeof TEMPLATE_IDS)[number];

// A template that hides bots tests `actor`, never `author`, so a human's request stops it matching.
// No template that hides items names `security`, because that would let it hide a security item.
const TEMPLATES: Record<TemplateId, Pick<RuleDraft, 'expression' | 'action'>> = {
  minorUpdates: {
    expression: 'actorKind == bot and actor contains "dependabot" and bump in [minor, patch]',
    action: 'archive',
  },
  trivialReviews: {
    expression:
      'actor contains "coderabbit" and (nitpickOnly == true or title matches "(?i)\\b(nit|nitpick|trivial)\\b")',
    action: 'collapse',
  },
  highRiskFindings: {
    expression: 'actor contains "snyk" and severity in [high, critical]',
    action: 'alert',
  },
  mergedAndClosed: { expression: 'state in [merged, closed]', action: 'archive' },
  renovateUpdates: {
    expression: 'actorKind == bot and actor contains "renovate" and bump in [minor, patch]',
    action: 'archive',
  },
  deployAndCoverage: {
    expression: 'actorKind == bot and actor matches "(?i)vercel|netlify|codecov|coveralls"',
    action: 'collapse',
  },
  securityItems: { expression: 'security == true', action: 'alert' },
  teamReviews: {
    expression: 'reviewRequest == team and reason != team_mention',
    action: 'collapse',
  },
};

export function createTemplateDraft(templateId: TemplateId): RuleDraft {
  const name = i18n.t(`rules:templates.${templateId}.name`);
  return { ...TEMPLATES[templateId], name, targetLane: null };
}

export function createPresetRules(): Rule[] {
  return PRESET_IDS.map((id, order) => ({
    ...createTemplateDraft(id),
    id,
    order,
    enabled: true,
    isPreset: true,
  }));
}

export function isPresetExpression(expression: string): boolean {
  return PRESET_IDS.some(id => TEMPLATES[id].expression === expression);
}
