import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectNotificationsByState } from '../../store/inbox/inboxSelectors';
import { stateFilterSelected } from '../../store/inbox/inboxViewSlice';
import { STATE_FILTERS, type StateFilter } from '../../triage/stateFilters';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { FilterPill } from '../ui/FilterPill';
import { STATE_FILTER_APPEARANCE } from './stateFilterAppearance';

export function StateFilterMenu(): ReactElement {
  const { t } = useTranslation('inbox');
  const [isOpen, setIsOpen] = useState(false);
  const stateFilter = useAppSelector(state => state.inboxView.stateFilter);
  const filterName = t(`filters.${stateFilter}`);
  return (
    <>
      <FilterPill
        hasMenu
        aria-label={t('filterLabel', { filter: filterName })}
        label={filterName}
        isActive={stateFilter !== 'active'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StateFilterSheet selectedFilter={stateFilter} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function StateFilterSheet({
  selectedFilter,
  onClose,
}: {
  selectedFilter: StateFilter;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('inbox');
  const dispatch = useAppDispatch();
  const notificationsByState = useAppSelector(selectNotificationsByState);
  return (
    <ChoiceSheet
      title={t('filterTitle')}
      choices={STATE_FILTERS.map(filter => ({
        key: filter,
        title: t(`filters.${filter}`),
        value: String(notificationsByState[filter].length),
        appearance: STATE_FILTER_APPEARANCE[filter],
      }))}
      selectedKey={selectedFilter}
      onChoose={filter => dispatch(stateFilterSelected(filter))}
      onClose={onClose}
    />
  );
}
