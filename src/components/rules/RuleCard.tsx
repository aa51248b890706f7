import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import { deleteRule, setRuleEnabled } from '../../store/rules/ruleThunks';
import { cornerRadius, MIN_TOUCH_SIZE, space, usePalette } from '../../theme';
import type { Rule } from '../../types/rule';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ToggleSwitch } from '../ui/ToggleSwitch';
import { RuleSummary } from './RuleSummary';

/** `onPressIn` can fire after a quick tap has ended, and nothing would then end the drag. */
const HANDLE_PRESS_DELAY_MS = 10;

export function RuleCard({ rule }: { rule: Rule }): ReactElement {
  const { t } = useTranslation('rules');
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const startListDrag = useReorderableDrag();

  function startDrag(): void {
    haptics.playToggleFeedback();
    startListDrag();
  }

  // The switch and the delete button overlay the summary, because a screen reader cannot reach a
  // control inside another control.
  return (
    <View style={styles.cell}>
      <View style={[styles.card, { backgroundColor: palette.cardBackground }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          delayLongPress={HANDLE_PRESS_DELAY_MS}
          onLongPress={startDrag}
          style={styles.handle}
        >
          <Icon icon={GripVertical} />
        </Pressable>
        <RuleSummary rule={rule} onLongPress={startDrag} />
        <View style={styles.switch}>
          <ToggleSwitch
            label={rule.name}
            isOn={rule.enabled}
            onChange={isOn => dispatch(setRuleEnabled(rule.id, isOn))}
          />
        </View>
        <View style={styles.deleteButton}>
          <IconButton
            icon={Trash}
            label={t('list.delete', { name: rule.name })}
            onPress={() => dispatch(deleteRule(rule))}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space[16], paddingBottom: space[12] },
  card: { flexDirection: 'row', borderRadius: cornerRadius.card },
  handle: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  switch: { position: 'absolute', top: space[8], right: space[12] },
  deleteButton: { position: 'absolute', bottom: 0, right: 0 },
});
