import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

/** Asks for confirmation before the screen closes while `hasUnsavedText` is true. */
export function UnsavedLoginsGuard({
  hasUnsavedText,
}: {
  hasUnsavedText: boolean;
}): ReactElement | null {
  const { t } = useTranslation('settings', { keyPrefix: 'actorList.discard' });
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmationSheet
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
