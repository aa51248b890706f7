import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardConfirmation {
  /** Calls `discard` at once when there are no edits, and otherwise after the user confirms. */
  confirmDiscard(discard: () => void): void;
  confirmationSheet: ReactElement | null;
}

/** While `hasEdits` is true, leaving the screen also needs the confirmation. */
export function useDiscardConfirmation(
  hasEdits: boolean,
  text: Record<'title' | 'message' | 'confirm' | 'cancel', string>,
): DiscardConfirmation {
  const navigation = useNavigation();
  const [request, setRequest] = useState<{ discard(): void } | null>(null);
  usePreventRemove(hasEdits, ({ data }) =>
    setRequest({ discard: () => navigation.dispatch(data.action) }),
  );
  return {
    confirmDiscard: discard => (hasEdits ? setRequest({ discard }) : discard()),
    confirmationSheet: request && (
      <ConfirmationSheet
        title={text.title}
        message={text.message}
        confirmLabel={text.confirm}
        cancelLabel={text.cancel}
        onConfirm={request.discard}
        onClose={() => setRequest(null)}
      />
    ),
  };
}
