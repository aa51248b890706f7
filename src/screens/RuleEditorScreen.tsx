import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { ActionPicker } from '../components/rules/ActionPicker';
import { ConditionInput } from '../components/rules/ConditionInput';
import { RuleTestSheet } from '../components/rules/RuleTestSheet';
import { SyntaxHelp } from '../components/rules/SyntaxHelp';
import { TemplatePicker } from '../components/rules/TemplatePicker';
import { useDiscardConfirmation } from '../components/ui/useDiscardConfirmation';
import { useRuleDraft } from '../components/rules/useRuleDraft';
import { InsetCard } from '../components/ui/InsetCard';
import { LabeledInput } from '../components/ui/LabeledInput';
import { NavigationBar } from '../components/ui/NavigationBar';
import { PillButton } from '../components/ui/PillButton';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { TextButton } from '../components/ui/TextButton';
import { useAppDispatch } from '../hooks/storeHooks';
import type { RouteParams } from '../navigation/routes';
import { parseExpression } from '../rules/parseExpression';
import { saveRule } from '../store/rules/ruleThunks';
import { space } from '../theme';

export function RuleEditorScreen({
  navigation,
  route,
}: NativeStackScreenProps<RouteParams, 'RuleEditor'>): ReactElement {
  const { t } = useTranslation('rules');
  const dispatch = useAppDispatch();
  const nameInputRef = useRef<TextInput>(null);
  const conditionInputRef = useRef<TextInput>(null);
  const { ruleId, initialDraft, draft, hasEdits, updateDraft, resetDraft } = useRuleDraft(
    route.params,
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const [isTestOpen, setIsTestOpen] = useState(false);
  const { confirmDiscard, confirmationSheet } = useDiscardConfirmation(
    hasEdits && !isSaved,
    t('discard', { returnObjects: true }),
  );

  const { error } = useMemo(() => parseExpression(draft.expression), [draft.expression]);
  const isErrorShown = error !== null && (isSubmitted || draft.expression !== '');
  const isNameMissing = draft.name.trim() === '';
  const isNewRule = route.params.ruleId === undefined;

  // An effect, so that the discard confirmation is off before the screen is removed.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function submitDraft(): Promise<void> {
    setIsSubmitted(true);
    if (error || isNameMissing) {
      (error ? conditionInputRef : nameInputRef).current?.focus();
      return;
    }
    setIsSaved(await dispatch(saveRule(ruleId, draft)));
  }

  return (
    <ScreenLayout>
      <NavigationBar title={t(isNewRule ? 'newRule' : 'editor.title')}>
        <TextButton
          label={t('editor.save')}
          color={error || isNameMissing ? 'labelSecondary' : 'green'}
          onPress={submitDraft}
        />
      </NavigationBar>
      <ScrollContent>
        {isNewRule && (
          <TemplatePicker onChoose={template => confirmDiscard(() => resetDraft(template))} />
        )}
        <InsetCard>
          <View style={styles.inputs}>
            <LabeledInput
              ref={nameInputRef}
              label={t('editor.name')}
              placeholder={t('editor.namePlaceholder')}
              returnKeyType="next"
              submitBehavior="submit"
              value={draft.name}
              errorMessage={isSubmitted && isNameMissing ? t('editor.missingName') : undefined}
              onChangeText={name => updateDraft({ name })}
              onSubmitEditing={() => conditionInputRef.current?.focus()}
            />
            <ConditionInput
              // A template changes the key, which moves the cursor to the end.
              key={initialDraft.expression}
              inputRef={conditionInputRef}
              expression={draft.expression}
              errorMessage={isErrorShown ? t('editor.error', { ...error }) : undefined}
              onChange={expression => updateDraft({ expression })}
            />
          </View>
          <SyntaxHelp />
        </InsetCard>
        <View style={styles.testButton}>
          <PillButton
            variant="secondary"
            icon={FlaskConical}
            label={t('editor.test')}
            isDisabled={error !== null}
            onPress={() => setIsTestOpen(true)}
          />
        </View>
        <ActionPicker draft={draft} onChange={updateDraft} />
      </ScrollContent>
      {isTestOpen && (
        <RuleTestSheet ruleId={ruleId} draft={draft} onClose={() => setIsTestOpen(false)} />
      )}
      {confirmationSheet}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  inputs: { gap: space[12], padding: space[16], paddingBottom: space[8] },
  testButton: { paddingTop: space[12] },
});
