import { countBy, sortBy, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectFilteredNotifications } from '../../store/inbox/inboxSelectors';
import { searchChanged } from '../../store/inbox/inboxViewSlice';
import { space } from '../../theme';
import { QUICK_FILTERS, type SearchCriteria } from '../../triage/inbox/searchNotifications';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { FilterPill } from '../ui/FilterPill';

export function QuickFilters({
  search: { quickFilters, repo },
}: {
  search: SearchCriteria;
}): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'search' });
  const dispatch = useAppDispatch();
  const [isChoosingRepository, setIsChoosingRepository] = useState(false);
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.pills}
      >
        {QUICK_FILTERS.map(filter => (
          <FilterPill
            key={filter}
            role="checkbox"
            aria-checked={quickFilters.includes(filter)}
            label={t(`quickFilters.${filter}`)}
            isActive={quickFilters.includes(filter)}
            onPress={() => dispatch(searchChanged({ quickFilters: xor(quickFilters, [filter]) }))}
          />
        ))}
        <FilterPill
          hasMenu
          label={repo ?? t('repository')}
          isActive={repo !== null}
          onPress={() => setIsChoosingRepository(true)}
        />
      </ScrollView>
      {isChoosingRepository && (
        <RepositorySheet selectedRepo={repo} onClose={() => setIsChoosingRepository(false)} />
      )}
    </>
  );
}

function RepositorySheet({
  selectedRepo,
  onClose,
}: {
  selectedRepo: string | null;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'search' });
  const dispatch = useAppDispatch();
  const notifications = useAppSelector(selectFilteredNotifications);
  const repositoryChoices = Object.entries(countBy(notifications, ({ repo }) => repo)).map(
    ([repo, count]) => ({ key: repo, title: repo, value: String(count) }),
  );
  return (
    <ChoiceSheet
      title={t('repository')}
      choices={[
        { key: null, title: t('allRepositories'), value: String(notifications.length) },
        ...sortBy(repositoryChoices, [choice => choice.title.toLowerCase()]),
      ]}
      selectedKey={selectedRepo}
      onChoose={repo => dispatch(searchChanged({ repo }))}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginTop: -space[4] },
  pills: { gap: space[8], paddingHorizontal: space[16], paddingBottom: 2 },
});
