import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useAppDispatch } from '../../hooks/storeHooks';
import { moveRule } from '../../store/rules/ruleThunks';
import { space } from '../../theme';
import type { Rule } from '../../types/rule';
import { Label } from '../ui/Label';
import { RuleCard } from './RuleCard';

const DRAG_ACTIVATION_DISTANCE = 4;

export function RuleList({ rules }: { rules: Rule[] }): ReactElement {
  const { t } = useTranslation('rules');
  const dispatch = useAppDispatch();
  // Only vertical movement activates the drag, so the swipe that navigates back still works.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
    [],
  );
  return (
    <ReorderableList
      data={rules}
      keyExtractor={rule => rule.id}
      renderItem={({ item }) => <RuleCard rule={item} />}
      panGesture={panGesture}
      onReorder={({ from, to }) => dispatch(moveRule(from, to))}
      ListHeaderComponent={
        <Label variant="footnote" color="labelSecondary" style={styles.hint}>
          {t('list.hint')}
        </Label>
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space[16], paddingVertical: space[12] },
});
