import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { parseExpression } from '../../rules/parseExpression';
import { selectMatchCounts } from '../../store/rules/ruleSelectors';
import { moveRule } from '../../store/rules/ruleThunks';
import { cornerRadius, MIN_TOUCH_SIZE, space, usePalette } from '../../theme';
import type { Rule } from '../../types/rule';
import { Chip } from '../ui/Chip';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';
import { HighlightedExpression } from './HighlightedExpression';
import { RULE_ACTION_APPEARANCE } from './ruleActionAppearance';

const SWITCH_CLEARANCE = { width: 60, height: 52 };

interface RuleSummaryProps {
  rule: Rule;
  onLongPress(): void;
}

/** The part of a rule's card that opens the editor. Screen readers reorder through its actions. */
export function RuleSummary({ rule, onLongPress }: RuleSummaryProps): ReactElement {
  const { t } = useTranslation(['rules', 'common']);
  const palette = usePalette();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isLast = useAppSelector(state => rule.order === state.rules.length - 1);
  const matchCount = useAppSelector(state => selectMatchCounts(state)[rule.id] ?? 0);
  const isValid = useMemo(() => !parseExpression(rule.expression).error, [rule.expression]);

  const actionText = rule.targetLane
    ? t('list.moveTo', { lane: t(`common:lanes.${rule.targetLane}`) })
    : t(`actions.${rule.action}`);
  const matchText = rule.enabled ? t('matchCount', { count: matchCount }) : t('list.disabled');
  const statusText = isValid ? matchText : t('list.invalid');

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = nativeEvent.actionName === 'moveUp' ? -1 : 1;
    void dispatch(moveRule(rule.order, rule.order + offset));
  }

  return (
    <Touchable
      aria-label={[rule.name, actionText, statusText, rule.expression].join(', ')}
      accessibilityActions={[
        ...(rule.order > 0 ? [{ name: 'moveUp', label: t('list.moveUp') }] : []),
        ...(isLast ? [] : [{ name: 'moveDown', label: t('list.moveDown') }]),
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={() => navigation.navigate('RuleEditor', { ruleId: rule.id })}
      onLongPress={onLongPress}
      style={styles.summary}
    >
      <View style={styles.header}>
        <Label
          weight="semibold"
          color={rule.enabled ? 'labelPrimary' : 'labelSecondary'}
          numberOfLines={3}
        >
          {rule.name}
        </Label>
      </View>
      <View style={[styles.expression, { backgroundColor: palette.controlBackground }]}>
        <HighlightedExpression expression={rule.expression} numberOfLines={6} />
      </View>
      <View style={styles.footer}>
        <Chip
          {...RULE_ACTION_APPEARANCE[rule.action]}
          {...(!rule.enabled && { color: 'labelSecondary' })}
          label={actionText}
        />
        <Label variant="footnote" color={isValid ? 'labelSecondary' : 'red'}>
          {statusText}
        </Label>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingRight: space[12] },
  header: {
    minHeight: SWITCH_CLEARANCE.height,
    justifyContent: 'center',
    paddingRight: SWITCH_CLEARANCE.width,
    paddingVertical: space[12],
  },
  expression: {
    paddingHorizontal: 10,
    paddingVertical: space[8],
    borderRadius: cornerRadius.control,
  },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space[8],
    paddingRight: MIN_TOUCH_SIZE - space[12],
    paddingVertical: space[8],
  },
});
