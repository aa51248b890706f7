import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAppDispatch } from '../../hooks/storeHooks';
import { searchChanged } from '../../store/inbox/inboxViewSlice';
import {
  BAR_FONT_SCALE_LIMIT,
  cornerRadius,
  MIN_TOUCH_SIZE,
  space,
  typography,
  usePalette,
} from '../../theme';
import type { SearchCriteria } from '../../triage/inbox/searchNotifications';
import { Icon } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';
import { HeaderRow } from './HeaderRow';

interface SearchHeaderProps {
  search: SearchCriteria;
  onClose(): void;
}

export function SearchHeader({ search, onClose }: SearchHeaderProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const dispatch = useAppDispatch();
  const palette = usePalette();
  // The header also mounts after a bulk action, when the keyboard would cover Undo.
  const isNewSearch =
    search.query === '' && search.quickFilters.length === 0 && search.repo === null;
  return (
    <HeaderRow actions={<TextButton label={t('common:cancel')} onPress={onClose} />}>
      <View style={[styles.field, { backgroundColor: palette.controlBackground }]}>
        <Icon icon={Search} />
        <TextInput
          role="searchbox"
          aria-label={t('search.label')}
          placeholder={t('search.placeholder')}
          placeholderTextColor={palette.labelSecondary}
          value={search.query}
          onChangeText={query => dispatch(searchChanged({ query }))}
          autoFocus={isNewSearch}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={[styles.input, { color: palette.labelPrimary }]}
        />
      </View>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
    marginRight: space[4],
    paddingLeft: space[12],
    borderRadius: cornerRadius.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: typography.body.fontSize,
  },
});
