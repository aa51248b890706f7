import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncProgress } from '../../types/sync';
import { ProgressLine } from '../ui/ProgressLine';

export function SyncProgressLine({ progress }: { progress: SyncProgress }): ReactElement {
  const { t } = useTranslation('inbox');
  return (
    <ProgressLine
      message={
        progress.listedCount === 0
          ? t('firstSync.starting')
          : t('firstSync.progress', { ...progress })
      }
    />
  );
}
