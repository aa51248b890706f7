import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Label } from './Label';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.content}>
        <Label color="labelSecondary" style={styles.message}>
          {message}
        </Label>
        <PillButton
          variant="destructive"
          label={confirmLabel}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <PillButton variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space[8], paddingHorizontal: space[16] },
  message: { marginBottom: space[12] },
});
