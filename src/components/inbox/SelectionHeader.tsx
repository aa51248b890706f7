import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  selectSelectedNotifications,
  selectVisibleNotifications,
} from '../../store/inbox/inboxSelectors';
import { selectionReplaced } from '../../store/inbox/inboxViewSlice';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { TextButton } from '../ui/TextButton';
import { HeaderRow } from './HeaderRow';

interface SelectionHeaderProps {
  onExplain(threadId: string): void;
  onClose(): void;
}

export function SelectionHeader({ onExplain, onClose }: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation(['inbox', 'explanation']);
  const dispatch = useAppDispatch();
  const visibleNotifications = useAppSelector(selectVisibleNotifications);
  const selectedNotifications = useAppSelector(selectSelectedNotifications);
  const onlyNotification =
    selectedNotifications.length === 1 ? selectedNotifications[0] : undefined;
  const title = t('selection.count', { count: selectedNotifications.length });
  useAnnouncement(title);
  return (
    <HeaderRow
      actions={
        <>
          {onlyNotification && (
            <IconButton
              icon={CircleQuestionMark}
              label={t('explanation:title')}
              onPress={() => onExplain(onlyNotification.id)}
            />
          )}
          {selectedNotifications.length < visibleNotifications.length && (
            <TextButton
              label={t('selection.selectAll')}
              onPress={() => dispatch(selectionReplaced(visibleNotifications))}
            />
          )}
          <IconButton icon={X} label={t('selection.close')} onPress={onClose} />
        </>
      }
    >
      <Label
        role="heading"

        variant="title"
        numberOfLines={1}
        allowFontScaling={false}
      >
        {title}
      </Label>
    </HeaderRow>
  );
}
