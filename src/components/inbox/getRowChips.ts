import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import Shield from 'lucide-react-native/icons/shield';
import type { Notification } from '../../types/notification';
import { RULE_ACTION_APPEARANCE } from '../rules/ruleActionAppearance';
import type { ChipProps } from '../ui/Chip';

export function getRowChips(
  notification: Notification,
  snoozeTimeText: string | null,
  t: TFunction<'inbox'>,
): ChipProps[] {
  const { alert, bump, ruleId, ruleOutcomes, security } = notification;
  const rule = ruleOutcomes.find(outcome => outcome.rule.id === ruleId)?.rule;
  return compact<ChipProps | false | null | undefined>([
    snoozeTimeText !== null && {
      label: t('chips.snoozed', { time: snoozeTimeText }),
      icon: Clock,
      color: 'orange',
    },
    rule && { label: rule.name, ...RULE_ACTION_APPEARANCE[rule.action] },
    security && !alert && { label: t('chips.security'), icon: Shield, color: 'red' },
    bump === 'major' && { label: t('chips.majorUpdate'), color: 'orange' },
  ]);
}
