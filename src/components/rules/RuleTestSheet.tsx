import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { upsertRule } from '../../rules/ruleList';
import { space } from '../../theme';
import { findRuleMatches } from '../../triage/ruleEffects/findRuleMatches';
import type { RuleDraft } from '../../types/rule';
import { Label } from '../ui/Label';
import { PillButton } from '../ui/PillButton';
import { Sheet } from '../ui/Sheet';
import { RuleMatchRow } from './RuleMatchRow';

const LISTED_MATCH_COUNT = 5;

interface RuleTestSheetProps {
  ruleId: string;
  draft: RuleDraft;
  onClose(): void;
}

/** Shows what `draft` would match if it were saved as the rule `ruleId`. */
export function RuleTestSheet({ ruleId, draft, onClose }: RuleTestSheetProps): ReactElement {
  const { t } = useTranslation('rules');
  const threads = useAppSelector(state => state.threads);
  const actorLists = useAppSelector(state => state.actorLists);
  const rules = useAppSelector(state => state.rules);
  const matches = useMemo(
    () => findRuleMatches(threads, actorLists, upsertRule(rules, ruleId, draft), ruleId),
    [threads, actorLists, rules, ruleId, draft],
  );
  const skippedCount = matches.filter(match => match.skipReason !== null).length;
  const unlistedCount = matches.length - LISTED_MATCH_COUNT;

  return (
    <Sheet title={t('matchCount', { count: matches.length })} onClose={onClose}>
      <View style={styles.content}>
        <View>
          <Label color="labelSecondary">{t('test.checkedCount', { count: threads.length })}</Label>
          {skippedCount > 0 && (
            <Label color="orange">{t('test.skippedCount', { count: skippedCount })}</Label>
          )}
        </View>
        {matches.slice(0, LISTED_MATCH_COUNT).map(match => (
          <RuleMatchRow key={match.notification.id} {...match} />
        ))}
        {unlistedCount > 0 && (
          <Label variant="footnote" color="labelSecondary" isCentered>
            {t('test.unlistedCount', { count: unlistedCount })}
          </Label>
        )}
        <PillButton variant="secondary" label={t('test.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space[16], paddingHorizontal: space[16] },
});
