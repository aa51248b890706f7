import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

interface DiscardConfirmation {
  /** Calls `discard` at once when there are no edits, and otherwise after the user confirms. */
  confirmDiscard(discard: () => void): void;
  confirmationSheet: ReactElement | null;
}

/** While `hasEdits` is true, leaving the screen also needs the confirmation. */
export function useDiscardConfirmation(hasEdits: boolean): DiscardConfirmation {
  const { t } = useTranslation('rules');
  const navigation = useNavigation();
  const [request, setRequest] = useState<{ discard(): void } | null>(null);
  usePreventRemove(hasEdits, ({ data }) =>
    setRequest({ discard: () => navigation.dispatch(data.action) }),
  );
  return {
    confirmDiscard: discard => (hasEdits ? setRequest({ discard }) : discard()),
    confirmationSheet: request && (
      <ConfirmationSheet
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={request.discard}
        onClose={() => setRequest(null)}
      />
    ),
  };
}
