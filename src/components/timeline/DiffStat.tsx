import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PullRequestChanges } from '../../types/conversation';
import { Label } from '../ui/Label';

export function DiffStat({ changes }: { changes: PullRequestChanges }): ReactElement {
  const { t } = useTranslation('conversation');
  const { fileCount, additionCount, deletionCount } = changes;
  const files = t('files', { count: fileCount });
  return (
    <Label
      variant="footnote"
      color="labelSecondary"
      aria-label={t('changeSize', { files, additionCount, deletionCount })}
    >
      {files}
      <Label variant="footnote" color="green">{`  +${additionCount}`}</Label>
      <Label variant="footnote" color="red">{`  −${deletionCount}`}</Label>
    </Label>
  );
}
