import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectNotificationsByFilter } from '../../store/inbox/inboxSelectors';
import { viewChanged } from '../../store/inbox/inboxViewSlice';
import { TextButton } from '../ui/TextButton';

export function ClearedItemsLink(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const dispatch = useAppDispatch();
  const { lane, filter, search } = useAppSelector(state => state.inboxView);
  const { cleared } = useAppSelector(selectNotificationsByFilter);
  const targetLane = (cleared.find(notification => notification.lane === lane) ?? cleared[0])?.lane;
  if (filter !== 'active' || search !== null || !targetLane) {
    return null;
  }
  return (
    <TextButton
      label={t('rulesCleared', { count: cleared.length })}
      color="labelSecondary"
      onPress={() => dispatch(viewChanged({ filter: 'cleared', lane: targetLane }))}
    />
  );
}
