import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectNotificationsByFilter } from '../../store/inbox/inboxSelectors';
import { viewChanged, type InboxFilter } from '../../store/inbox/inboxViewSlice';
import { STATE_FILTERS } from '../../triage/inbox/stateFilters';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { FilterPill } from '../ui/FilterPill';
import { STATE_FILTER_APPEARANCE } from './stateFilterAppearance';

export function StateFilterMenu(): ReactElement {
  const { t } = useTranslation('inbox');
  const [isOpen, setIsOpen] = useState(false);
  const selectedFilter = useAppSelector(state => state.inboxView.filter);
  const filterName = t(`filters.${selectedFilter}`);
  return (
    <>
      <FilterPill
        hasMenu
        aria-label={t('filterLabel', { filter: filterName })}
        label={filterName}
        isActive={selectedFilter !== 'active'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <StateFilterSheet selectedFilter={selectedFilter} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function StateFilterSheet({
  selectedFilter,
  onClose,
}: {
  selectedFilter: InboxFilter;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('inbox');
  const dispatch = useAppDispatch();
  const notificationsByFilter = useAppSelector(selectNotificationsByFilter);
  return (
    <ChoiceSheet
      title={t('filterTitle')}
      choices={STATE_FILTERS.map(filter => ({
        key: filter,
        title: t(`filters.${filter}`),
        value: String(notificationsByFilter[filter].length),
        appearance: STATE_FILTER_APPEARANCE[filter],
      }))}
      selectedKey={selectedFilter}
      onChoose={filter => dispatch(viewChanged({ filter }))}
      onClose={onClose}
    />
  );
}
