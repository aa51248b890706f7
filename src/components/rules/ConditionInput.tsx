import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { MAX_EXPRESSION_LENGTH } from '../../rules/parseExpression';
import { suggestCompletions, type Completion } from '../../rules/suggestCompletions';
import { selectKnownValues } from '../../store/rules/ruleSelectors';
import { cornerRadius, MIN_TOUCH_SIZE, space, usePalette } from '../../theme';
import { LabeledInput } from '../ui/LabeledInput';
import { Touchable } from '../ui/Touchable';
import { HighlightedExpression } from './HighlightedExpression';

interface ConditionInputProps {
  expression: string;
  errorMessage?: string;
  inputRef: RefObject<TextInput | null>;
  onChange(expression: string): void;
}

/** The expression's text field, with chips that insert what can come next at the cursor. */
export function ConditionInput({
  expression,
  errorMessage,
  inputRef,
  onChange,
}: ConditionInputProps): ReactElement {
  const { t } = useTranslation('rules');
  const palette = usePalette();
  const knownValues = useAppSelector(selectKnownValues);
  // The selection is controlled only after an insertion. Otherwise it would race with typing.
  const [cursor, setCursor] = useState({ offset: Infinity, isControlled: false });
  const offset = Math.min(cursor.offset, expression.length);
  const completions =
    expression.length > MAX_EXPRESSION_LENGTH
      ? []
      : suggestCompletions(expression, offset, knownValues);

  function insertCompletion(completion: Completion): void {
    inputRef.current?.focus();
    onChange(completion.expression);
    setCursor({ offset: completion.cursor, isControlled: true });
  }

  function handleChangeText(text: string): void {
    onChange(text);
    setCursor(current => ({ ...current, isControlled: false }));
  }

  return (
    <View>
      <LabeledInput
        ref={inputRef}
        label={t('editor.condition')}
        placeholder={t('editor.conditionPlaceholder')}
        isCode
        multiline
        smartInsertDelete={false}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={expression}
        errorMessage={errorMessage}
        selection={cursor.isControlled ? { start: offset, end: offset } : undefined}
        onChangeText={handleChangeText}
        onSelectionChange={({ nativeEvent }) =>
          setCursor({ offset: nativeEvent.selection.end, isControlled: false })
        }
      />
      <ScrollView
        // A new key scrolls a new set of chips back to its start.
        key={completions[0]?.text}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {completions.map(completion => (
          <Touchable
            key={completion.text}
            aria-label={t('editor.insert', { text: completion.text })}
            onPress={() => insertCompletion(completion)}
            style={styles.chipTarget}
          >
            <View style={[styles.chip, { backgroundColor: palette.controlBackground }]}>
              <HighlightedExpression expression={completion.text} numberOfLines={1} />
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -space[16], marginTop: space[4] },
  chips: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: space[16] },
  chipTarget: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: cornerRadius.control,
  },
});
