import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { disconnectAccount } from '../../store/session/disconnectAccount';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

export function DisconnectSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'disconnect' });
  const dispatch = useAppDispatch();
  const pendingCount = useAppSelector(state => state.sync.pendingCount);
  const pendingWarning = pendingCount > 0 ? `\n\n${t('pending', { count: pendingCount })}` : '';
  return (
    <ConfirmationSheet
      title={t('title')}
      message={t('message') + pendingWarning}
      confirmLabel={t('confirm')}
      onConfirm={() => dispatch(disconnectAccount())}
      onClose={onClose}
    />
  );
}
