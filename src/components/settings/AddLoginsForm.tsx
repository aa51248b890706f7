import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { addLogins } from '../../store/settings/actorListThunks';
import { MAX_LOGIN_COUNT, validateNewLogins } from '../../store/settings/validateNewLogins';
import { space } from '../../theme';
import type { ActorListKind } from '../../types/actor';
import { CardFootnote } from '../ui/CardFootnote';
import { InsetCard } from '../ui/InsetCard';
import { LabeledInput } from '../ui/LabeledInput';
import { PillButton } from '../ui/PillButton';
import { useDiscardConfirmation } from '../ui/useDiscardConfirmation';

export function AddLoginsForm({ kind }: { kind: ActorListKind }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'actorList' });
  const dispatch = useAppDispatch();
  const listedLogins = useAppSelector(state => state.actorLists[kind]);
  const [text, setText] = useState('');
  const { confirmationSheet } = useDiscardConfirmation(
    text.trim() !== '',
    t('discard', { returnObjects: true }),
  );
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  async function submitText(): Promise<void> {
    const validation = validateNewLogins(text, listedLogins);
    if (!validation.isValid) {
      setErrorMessage(validation.errorMessage);
      return;
    }
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    if (await dispatch(addLogins(kind, validation.newLogins))) {
      changeText('');
    }
  }

  return (
    <InsetCard>
      <View style={styles.form}>
        <View>
          <LabeledInput
            isCode
            label={t('inputLabel')}
            placeholder={t(`${kind}.placeholder`)}
            value={text}
            errorMessage={errorMessage}
            keyboardType="ascii-capable"
            returnKeyType="done"
            submitBehavior="submit"
            onChangeText={changeText}
            onSubmitEditing={submitText}
          />
          {errorMessage === undefined && (
            <CardFootnote text={t('inputHint', { limit: MAX_LOGIN_COUNT })} />
          )}
        </View>
        <PillButton icon={Plus} label={t('add')} onPress={submitText} />
        {confirmationSheet}
      </View>
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  form: { gap: space[12], padding: space[16] },
});
