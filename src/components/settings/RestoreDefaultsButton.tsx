import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/storeHooks';
import { restoreDefaultLogins } from '../../store/settings/actorListThunks';
import type { ActorListKind } from '../../types/actor';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { PillButton } from '../ui/PillButton';

export function RestoreDefaultsButton({ kind }: { kind: ActorListKind }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'actorList.restore' });
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <PillButton
        variant="secondary"
        icon={RotateCcw}
        label={t('action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('title')}
          message={t('message')}
          confirmLabel={t('confirm')}
          onConfirm={() => dispatch(restoreDefaultLogins(kind))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
