import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, space, usePalette } from '../../theme';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';

const CHEVRON_SIZE = 16;

interface DetailsSectionProps {
  /** Null shows a default title. */
  summary: ReactNode;
  isInitiallyExpanded: boolean;
  children: ReactNode;
}

/** A `<details>` element. Its content is mounted only while it is expanded. */
export function DetailsSection({
  summary,
  isInitiallyExpanded,
  children,
}: DetailsSectionProps): ReactElement {
  const { t } = useTranslation('markdown');
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View style={styles.section}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={CHEVRON_SIZE} />
        <View style={styles.summary}>{summary ?? <Label>{t('details')}</Label>}</View>
      </Touchable>
      {isExpanded && (
        <View style={[styles.content, { borderColor: palette.separator }]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The header's own padding replaces the gap between blocks.
  section: { marginVertical: -space[4] },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[4],
    paddingVertical: space[4],
  },
  summary: { flex: 1 },
  content: {
    gap: space[8],
    marginBottom: space[8],
    marginLeft: CHEVRON_SIZE / 2 - 1,
    paddingLeft: space[12],
    borderLeftWidth: 1,
  },
});
